import {
  chooseOption,
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  readClipboard,
} from './support/actions';
import {
  reloadApp,
  startClientSession,
  tallyResponses,
} from './support/dataSheetActions';
import {expect, test} from './support/test';

test('a fresh install goes from the first client to a point on the chart', async ({
  page,
}) => {
  await openApp(page, {scenario: 'empty'});
  await pressButton(page, 'Add your first client');
  await getField(page, 'First name').fill('Maya');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add goal');
  await getField(page, 'Goal').fill('Say /r/ in words');
  await chooseOption(page, 'Articulation');
  await pressButton(page, 'Save');

  await pressButton(page, 'Start session');
  await tallyResponses(page, 'Say /r/ in words', '++++-++++--');
  await pressButton(page, 'Undo, Say /r/ in words');
  await pressButton(page, 'Finish');
  await getField(page, 'Notes').fill('Mirror helped.');
  await pressButton(page, 'Copy');

  expect(await readClipboard(page)).toMatch(
    /80% \(8 of 10\)[^]*Mirror helped\./,
  );
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '80%')).toBeVisible();
  await openTab(page, 'Progress');
  await expect(page.getByLabel(/80% · 8 of 10/)).toHaveCount(1);
});

test('a reload keeps the tallies, the undo order, the note and the time', async ({
  page,
}) => {
  await openApp(page);
  await startClientSession(page, 'Maya Reyes');
  await tallyResponses(page, 'Initial /r/ in words', '+++++++---');
  await pressButton(page, 'Session notes');
  await getField(page, 'Notes').fill('Mirror helped.');
  await page.clock.fastForward('04:00');

  await reloadApp(page);
  await page.clock.fastForward('02:00');
  await pressButton(page, 'Resume session');

  await expect(getVisibleText(page, '7 of 10')).toBeVisible();
  await expect(getButton(page, 'Pause session timer')).toContainText(
    /[67]:\d\d/,
  );
  await pressButton(page, 'Undo, Initial /r/ in words');
  await expect(getVisibleText(page, '7 of 9')).toBeVisible();
  await pressButton(page, 'Finish');
  await expect(getField(page, 'Notes')).toHaveValue('Mirror helped.');
});

test('a group of three fits the screen, and its buttons stay in place', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, /^Start, Maya/);
  const lastButton = getButton(page, 'Correct, Two-syllable words, Zoë');
  await expect(lastButton).toBeInViewport({ratio: 1});
  const initialBox = await lastButton.boundingBox();

  await tallyResponses(page, 'Initial /r/ in words, Maya', '++++++++++++');
  await pressButton(page, 'Switch target, Eli');
  await chooseOption(page, '/s/ blends in phrases');
  await pressButton(page, 'Countdown');

  expect(await lastButton.boundingBox()).toEqual(initialBox);
});

test('a blank sheet waits on Home until it is assigned', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, /^Data sheet/);
  await tallyResponses(page, 'Target 1', '++-');
  await page.clock.fastForward('10:00');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'Waiting for a client')).toBeVisible();

  await pressButton(page, /^Jan 11.* 1[01] min/);
  await pressButton(page, 'Assign');
  await pressButton(page, 'Amara Okafor');
  await pressButton(page, 'Assign to Amara');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Waiting for a client')).toHaveCount(0);
});
