import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setAppState,
} from './support/actions';
import {expect, test} from './support/test';

test('a countdown survives a kill and ends on another tab', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Timers');
  await pressButton(page, '10 minutes');
  await pressButton(page, 'Start countdown');
  const body = page.locator('body');
  await expect(body).toHaveAttribute('data-notification-at');
  const fireAt = await body.getAttribute('data-notification-at');

  await page.reload();
  await expect(getButton(page, 'Open countdown')).toBeVisible();
  await expect(body).toHaveAttribute('data-notification-at', fireAt!);
  await page.clock.fastForward('10:00');

  await expect(getVisibleText(page, 'Time’s up')).toBeVisible();
  await expect(body).not.toHaveAttribute('data-notification-at');
});

test('the notification opens the full screen, which keeps the screen awake', async ({
  page,
}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Timers');
  await pressButton(page, 'Start countdown');
  await setAppState(page, 'background');
  await page.clock.fastForward('06:00');

  await page.evaluate(() =>
    window.dispatchEvent(new Event('notificationpress')),
  );
  await setAppState(page, 'active');

  await expect(getButton(page, 'Exit full screen')).toBeVisible();
  await expect(getVisibleText(page, 'Time’s up')).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-screen-awake');
});

test('the pill returns to the one open data sheet', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Tools');
  await pressButton(page, 'Data sheet');
  await expect(getButton(page, 'Finish')).toBeVisible();
  await page.clock.fastForward('00:02');
  await page.reload();

  await pressButton(page, 'Return to session');

  await expect(getButton(page, 'Finish')).toBeVisible();
  await expect(getButton(page, 'Return to session')).toBeHidden();
});

test('a DDK result is saved to a client', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'DDK Calculator');
  await getField(page, 'Syllables').fill('30');
  await getField(page, 'Seconds').fill('5');
  await expect(getVisibleText(page, '6.0 syll/s')).toBeVisible();

  await pressButton(page, 'Save');
  await pressButton(page, 'Maya Reyes');

  await expect(getVisibleText(page, 'DDK /pə/ · 6.0 syll/s')).toBeVisible();
});
