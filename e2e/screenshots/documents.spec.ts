import {
  chooseOption,
  getButton,
  getField,
  openApp,
  openTab,
  pressButton,
} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {tallyResponses} from '../support/dataSheetActions';
import {openClientTab} from '../support/history';
import {test} from '../support/test';

test('SOAP note from a session', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Maya Reyes', 'Goals');
  await pressButton(page, 'Start session');
  await tallyResponses(page, 'Initial /r/ in words', '+++-++++++');
  await tallyResponses(page, '/s/ blends in phrases', '+-++-+++');
  await page.clock.fastForward('30:00');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Make SOAP note');
  await page.getByRole('checkbox', {name: 'Cooperative'}).click();
  await captureScreen(page, 'soap-sections');
  await chooseOption(page, 'Continue');
  await captureScreen(page, 'soap-sections-end');
  await pressButton(page, 'Generate note');
  await captureScreen(page, 'soap-note');
});

test('SOAP note that lacks billing minutes', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Tools');
  await pressButton(page, /^Data sheet/);
  await tallyResponses(page, 'Target 1', '++-');
  await page.clock.fastForward('45:00');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Make SOAP note');
  await pressButton(page, 'Generate note');
  await captureScreen(page, 'soap-no-minutes');
  await pressButton(page, /^Billing guide/);
  await page.getByRole('checkbox', {name: 'Swallowing'}).click();
  await getButton(page, 'Update note').scrollIntoViewIfNeeded();
  await captureScreen(page, 'soap-update-minutes');
});

test('standalone SOAP note', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Tools');
  await pressButton(page, /^SOAP note/);
  await captureScreen(page, 'soap-standalone');
});

test('home program', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, /^Home program/);
  await captureScreen(page, 'home-program-no-client');
  await pressButton(page, /^Client,/);
  await getField(page, 'Search name or diagnosis').fill('rosa');
  await pressButton(page, 'Rosa de la Cruz');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'home-program-swallowing');
});

test('saved home programs', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Caseload');
  await pressButton(page, /^Amara Okafor/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Home programs');
  await captureScreen(page, 'home-programs-empty');
  await pressButton(page, 'New home program');
  await captureScreen(page, 'home-program-details');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'home-program-preview');
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-programs');
});
