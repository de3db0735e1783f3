import {getVisibleText, openApp, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/test';

test('failing keystore', async ({page}) => {
  await openApp(page, {scenario: 'empty', conditions: ['keyStoreFails']});
  await expect(
    getVisibleText(page, 'Can’t unlock your data yet'),
  ).toBeVisible();
  await captureScreen(page, 'startup-keystore-failed');
});

test('unreadable database', async ({page}) => {
  await openApp(page, {conditions: ['readsFail']});
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'startup-failed');
});

test('lost key', async ({page}) => {
  await openApp(page, {conditions: ['keyLost']});
  await expect(
    getVisibleText(page, 'The key to your records is missing'),
  ).toBeVisible();
  await captureScreen(page, 'startup-key-lost');
  await pressButton(page, 'Start over with no records');
  await captureScreen(page, 'startup-start-over');
});
