import {
  chooseOption,
  getButton,
  getField,
  openApp,
  openTab,
  pressButton,
  setCondition,
} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {startClientSession, tallyResponses} from '../support/dataSheetActions';
import {test} from '../support/test';

test('one client', async ({page}) => {
  await openApp(page);
  await startClientSession(page, 'Maya Reyes');
  await captureScreen(page, 'sheet-new');
  await tallyResponses(page, 'Initial /r/ in words', '+++-++++++-++');
  await tallyResponses(page, '/s/ blends in phrases', '+-++-+-+');
  await page.clock.fastForward('18:00');
  await captureScreen(page, 'sheet-tallied');
  await pressButton(page, /^Cue level, Initial/);
  await captureScreen(page, 'sheet-cue-level');
  await chooseOption(page, 'Independent');
  await pressButton(page, 'Options, /s/ blends in phrases');
  await captureScreen(page, 'sheet-target-menu');
  await pressButton(page, 'Type counts');
  await captureScreen(page, 'sheet-type-counts');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add target or client');
  await pressButton(page, 'Add a target');
  await captureScreen(page, 'sheet-add-target');
  await pressButton(page, 'Close');
  await pressButton(page, 'Session notes');
  await getField(page, 'Notes').fill(
    'Self-corrected twice without the mirror.',
  );
  await captureScreen(page, 'sheet-notes');
  await pressButton(page, 'Done');
  await pressButton(page, 'Countdown');
  await captureScreen(page, 'sheet-countdown');
  await pressButton(page, 'Minimize');
  await pressButton(page, 'Start session, Maya Reyes');
  await captureScreen(page, 'sheet-already-open');
  await pressButton(page, 'Discard it and start the new one');
  await captureScreen(page, 'sheet-discard');
});

test('group', async ({page}) => {
  await openApp(page);
  await pressButton(page, /^Start.*Maya/);
  await tallyResponses(page, 'Initial /r/ in words, Maya', '++-+++-+++');
  await tallyResponses(page, 'Initial /r/ in words, Eli', '+-++-+-+');
  await tallyResponses(page, 'Two-syllable words, Zoë', '-++-+++++');
  await page.clock.fastForward('12:40');
  await captureScreen(page, 'sheet-group');
  await pressButton(page, 'Switch target, Eli');
  await captureScreen(page, 'sheet-member-menu');
  await pressButton(page, 'Leaves now');
  await pressButton(page, 'Add target or client');
  await pressButton(page, 'Add a client');
  await captureScreen(page, 'sheet-client-picker');
  await pressButton(page, 'Zuri W.');
  await page.clock.fastForward('20:00');
  await captureScreen(page, 'sheet-group-changed');
});

test('precautions and a failed write', async ({page}) => {
  await openApp(page);
  await startClientSession(page, 'Walter Hughes');
  await setCondition(page, 'writesFail', true);
  await tallyResponses(page, 'Naming household items', '++-');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'sheet-save-failed');
});

test('blank sheet', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Tools');
  await pressButton(page, /^Data sheet/);
  await captureScreen(page, 'sheet-blank');
  await pressButton(page, 'Options, Target 1');
  await pressButton(page, 'Remove target');
  await captureScreen(page, 'sheet-no-targets');
});
