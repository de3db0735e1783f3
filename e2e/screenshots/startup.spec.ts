import {getVisibleText, openApp} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/test';

test('failing keystore', async ({page}) => {
  await openApp(page, {scenario: 'empty', conditions: ['keyStoreFails']});
  await expect(
    getVisibleText(page, 'Can’t unlock your data yet'),
  ).toBeVisible();
  await captureScreen(page, 'startup-keystore-failed');
});
