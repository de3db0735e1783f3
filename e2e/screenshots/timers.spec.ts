import type {Page} from '@playwright/test';
import {
  chooseOption,
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {startClientSession} from '../support/dataSheetActions';
import {expect, test} from '../support/test';

async function openTimers(page: Page, options?: Parameters<typeof openApp>[1]) {
  await openApp(page, options);
  await openTab(page, 'Timers');
}

test('countdown', async ({page}) => {
  await openTimers(page);
  await expect(getButton(page, 'Start countdown')).toBeInViewport();
  await captureScreen(page, 'timers-idle');
  await pressButton(page, 'Start countdown');
  await page.clock.fastForward('01:36');
  await captureScreen(page, 'timers-running');
  await pressButton(page, 'Pause countdown');
  await captureScreen(page, 'timers-paused');
  await pressButton(page, 'Resume countdown');
  await page.clock.fastForward('04:00');
  await expect(getVisibleText(page, 'Time’s up')).toBeVisible();
  await captureScreen(page, 'timers-finished');
  await openTab(page, 'Home');
  await captureScreen(page, 'timers-finished-pill');
});

test('full-screen countdown', async ({page}) => {
  await openTimers(page);
  await pressButton(page, 'Start countdown');
  await pressButton(page, 'Full screen');
  await page.clock.fastForward('01:36');
  await captureScreen(page, 'countdown-full-screen');
  const portraitSize = page.viewportSize()!;
  await page.setViewportSize({
    width: portraitSize.height,
    height: portraitSize.width,
  });
  await captureScreen(page, 'countdown-landscape');
  await page.setViewportSize(portraitSize);
  await page.clock.fastForward('04:00');
  await expect(getVisibleText(page, 'Time’s up')).toBeVisible();
  await captureScreen(page, 'countdown-full-screen-finished');
});

test('custom duration and presets', async ({page}) => {
  await openTimers(page);
  await pressButton(page, 'Custom duration');
  await getField(page, 'Hours').fill('4');
  await pressButton(page, 'Set time');
  await captureScreen(page, 'timers-custom-duration');
  await getField(page, 'Hours').fill('2');
  await pressButton(page, 'Set time');
  await captureScreen(page, 'timers-long-duration');
  await pressButton(page, 'Edit presets');
  await captureScreen(page, 'timers-presets');
});

test('notifications denied', async ({page}) => {
  await openTimers(page, {conditions: ['notificationsDenied']});
  await pressButton(page, 'Start countdown');
  await expect(
    getButton(
      page,
      /^(Check alerts|Timer needs attention|Turn on in settings)$/,
    ).first(),
  ).toBeInViewport();
  await captureScreen(page, 'timers-notifications-denied');
  await pressButton(page, 'Full screen');
  await pressButton(page, 'Timer needs attention');
  await captureScreen(page, 'countdown-full-screen-notice');
});

test('standalone session timer', async ({page}) => {
  await openTimers(page);
  await pressButton(page, 'Start session timer');
  await page.clock.fastForward('18:05');
  await pressButton(page, 'Start countdown');
  await openTab(page, 'Tools');
  await captureScreen(page, 'tools-with-pills');
  await pressButton(page, 'Open session timer');
  await pressButton(page, 'Pause session timer');
  await page.clock.fastForward('03:00');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'timers-long-pause');
  await pressButton(page, 'Reset session timer');
  await captureScreen(page, 'timers-reset-prompt');
});

test('countdown card and pills of an open sheet', async ({page}) => {
  await openApp(page);
  await startClientSession(page, 'Amara Okafor');
  await pressButton(page, 'Countdown');
  await captureScreen(page, 'countdown-card-idle');
  await pressButton(page, 'Start countdown');
  await page.clock.fastForward('03:36');
  await captureScreen(page, 'countdown-card-running');
  await page.clock.fastForward('02:00');
  await expect(getVisibleText(page, 'Time’s up')).toBeVisible();
  await captureScreen(page, 'countdown-card-finished');
  await pressButton(page, 'Restart countdown');
  await pressButton(page, 'Minimize');
  await captureScreen(page, 'caseload-with-pills');
  await openTab(page, 'Timers');
  await getButton(page, 'Return to session').scrollIntoViewIfNeeded();
  await captureScreen(page, 'timers-open-sheet');
});

test('DDK calculator', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await captureScreen(page, 'tools');
  await pressButton(page, 'DDK Calculator');
  await captureScreen(page, 'ddk-empty');
  await pressButton(page, 'Start timer');
  for (let tapIndex = 0; tapIndex < 7; tapIndex += 1) {
    await page.clock.fastForward(200);
    await pressButton(page, 'Tap for each syllable');
  }
  await expect(getButton(page, 'Stop timer')).toBeInViewport({ratio: 1});
  await captureScreen(page, 'ddk-tapping');
  await pressButton(page, 'Stop timer');
  await chooseOption(page, 'SMR /pətəkə/');
  await getField(page, 'Seconds').fill('75');
  await captureScreen(page, 'ddk-invalid');
  await getField(page, 'Seconds').fill('6.4');
  await getField(page, 'Age in years').fill('8');
  await getVisibleText(page, /Fletcher/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ddk-comparison');
  await getField(page, 'Age in years').fill('4');
  await captureScreen(page, 'ddk-no-norm');
  await pressButton(page, 'Save');
  await pressButton(page, /^Maya Reyes/);
  await page
    .getByRole('button', {name: /^Delete DDK result/})
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'ddk-saved');
});
