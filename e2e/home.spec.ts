import {getButton, openApp, pressButton} from './support/actions';
import {expect, test} from './support/test';

test('runs a scheduled group with one member absent', async ({page}) => {
  await openApp(page);
  const sessionTile = page.getByLabel(/^Sessions this month: \d+$/);
  const initialCount = parseInt(await sessionTile.innerText(), 10);

  await pressButton(page, /^9:15 AM/);
  await pressButton(page, 'Absent, Eli Lindqvist');
  await pressButton(page, 'Start, Maya, Eli, Zoë, 9:15 AM');
  const correctButtons = getButton(page, /^Correct, /);
  await correctButtons.first().click();
  await correctButtons.last().click();
  await pressButton(page, 'Finish');
  await pressButton(page, 'Back');

  await expect(getButton(page, /Eli missed · Partly done$/)).toBeVisible();
  await expect(sessionTile).toHaveAccessibleName(
    `Sessions this month: ${initialCount + 2}`,
  );
});

test('shows a newly scheduled session on Home after a relaunch', async ({
  page,
}) => {
  await openApp(page);

  await pressButton(page, 'Schedule');
  await pressButton(page, 'Add to schedule');
  await pressButton(page, /^Client or group/);
  await page.getByRole('checkbox', {name: 'Liam O’Hara'}).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Monday, 5 sessions')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Start, Liam O’Hara, 11:30 AM')).toBeVisible();
});
