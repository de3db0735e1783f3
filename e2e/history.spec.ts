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
  enterCounts,
  getChart,
  openClientTab,
  openSession,
} from './support/history';
import {expect, test} from './support/test';

const GOAL = 'Initial /r/ in words';

test('an absence is made up, corrected, charted and reported', async ({
  page,
}) => {
  await openApp(page);
  await openClientTab(page, 'Maya Reyes', 'Sessions');
  await pressButton(page, 'Log missed');
  await pressButton(page, 'Client absent');
  await openSession(page, 'Jan 11, 2027');
  await pressButton(page, 'Log make-up from paper');
  await enterCounts(page, GOAL, 7, 3);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Make-up for Jan 11')).toBeVisible();

  await pressButton(page, 'Edit session');
  await enterCounts(page, GOAL, 17, 3);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '17 of 20 · Minimal cues')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Made up on Jan 11')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Progress');
  const chart = getChart(page, GOAL);
  const chartWidth = (await chart.boundingBox())!.width;
  await chart.click({position: {x: chartWidth - 4, y: 40}});
  await expect(chart).toContainText('85% · 17 of 20');
  await expect(chart).toContainText('Jan 11 · Minimal cues');

  await pressButton(page, 'Report');
  await getField(page, 'From').fill('01/11/2027');
  await pressButton(page, 'Copy');
  const report = await readClipboard(page);
  expect(report).toContain('85% (17 of 20) with minimal cues');
  expect(report).toContain('Attended: 1 session, including 1 make-up');
  expect(report).toContain('Client absent: 1');
});

test('each group member keeps a note typed key by key', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Maya Reyes', 'Sessions');
  await openSession(page, 'Jan 7, 2027');
  const notes = getField(page, 'Notes');

  await notes.clear();
  await notes.pressSequentially('Maya used the mirror.');
  await chooseOption(page, 'Eli');
  await notes.clear();
  await notes.pressSequentially('Eli was tired.');
  await pressButton(page, 'Back');
  await openSession(page, 'Jan 7, 2027');

  await expect(notes).toHaveValue('Maya used the mirror.');
  await chooseOption(page, 'Eli');
  await expect(notes).toHaveValue('Eli was tired.');
});

test('the timeline loads older months while it scrolls', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Maya Reyes', 'Sessions');
  await getButton(page, /^Jan 4, 2027/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getVisibleText(page, 'February 2026')).toBeVisible({
      timeout: 200,
    });
  }).toPass({intervals: [50]});
});
