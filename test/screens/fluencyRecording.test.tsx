import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {FAKE_TRANSCRIPTION} from '../fakes/createFakeTranscriber';
import {buildClient} from '../support/factories';
import {
  listAudioFiles,
  openTool,
  recordFor,
  tapDisfluency,
} from '../support/measureActions';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
  setAppState,
  typeText,
} from '../support/renderApp';

const MANUAL_ENTRY_MESSAGE =
  'Automatic word count unavailable — enter it manually';

async function openCounter() {
  const device = await renderApp({clients: [buildClient()]});
  await openTool('Fluency Counter');
  return device;
}

const getWordCountField = () => screen.getByLabelText('Word count');

it('acceptance check 6: a denied microphone prompts for settings while counting works', async () => {
  const device = await openCounter();
  device.conditions.add('microphoneDenied');
  await pressButton('Record');
  await tapDisfluency('Block');

  expect(screen.getByText('Microphone is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Block, 1'})).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(device.services.permissions.openSettings).toHaveBeenCalled();
});

it('acceptance check 7: stopping a 30-second recording fills the word count', async () => {
  await openCounter();
  await recordFor(30_000);
  await pressButton('Stop recording');

  expect(getWordCountField()).toHaveDisplayValue('7');
  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

it('acceptance check 7: failed recognition asks for manual entry and keeps the audio', async () => {
  const device = await openCounter();
  device.conditions.add('transcriptionFails');
  await recordFor(30_000);
  await pressButton('Stop recording');

  expect(screen.getByText(MANUAL_ENTRY_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText(/network|internet/i)).toBeNull();
  expect(await listAudioFiles(device)).toHaveLength(1);
});

it.each([
  ['Um we we went to the the park', '5'],
  ['Um uh', ''],
])(
  'estimates the transcript "%s" as "%s" words',
  async (transcript, expectedText) => {
    const {services} = await openCounter();
    services.transcriber.start.mockResolvedValue({transcript, wordCount: 8});
    await recordFor(1000);
    await pressButton('Stop recording');

    expect(getWordCountField()).toHaveDisplayValue(expectedText);
  },
);

it('keeps a typed word count and offers the estimate', async () => {
  await openCounter();
  await typeText('Word count', '200');
  await recordFor(1000);
  await pressButton('Stop recording');

  expect(getWordCountField()).toHaveDisplayValue('200');
  await pressButton('Use the recording’s estimate: 7');
  expect(getWordCountField()).toHaveDisplayValue('7');
});

it('ignores the result of a cancelled transcription', async () => {
  const {services} = await openCounter();
  services.transcriber.start.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 5000, FAKE_TRANSCRIPTION)),
  );
  await recordFor(1000);
  await pressButton('Stop recording');
  await pressButton('Cancel');
  await advanceTime(5000);

  expect(services.transcriber.stop).toHaveBeenCalledTimes(1);
  expect(getWordCountField()).toHaveDisplayValue('');
  expect(screen.queryByText(MANUAL_ENTRY_MESSAGE)).toBeNull();
});

it('warns in the last minute, and stops at 10 minutes', async () => {
  const device = await openCounter();
  await recordFor(599_000);
  expect(screen.getByText('0:01 left')).toBeOnTheScreen();
  await advanceTime(1000);

  expect(device.services.recorder.isRecording()).toBe(false);
  expect(screen.getByText(/stopped at the 10-minute limit/)).toBeOnTheScreen();
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

it('keeps the audio so far after an interruption', async () => {
  const device = await openCounter();
  await recordFor(5000);
  device.conditions.add('recordingInterrupted');
  await advanceTime(2000);

  expect(screen.getByText(/^Recording was interrupted/)).toBeOnTheScreen();
  expect(screen.getByText('0:05')).toBeOnTheScreen();
});

it('stops in the background, and transcribes on return', async () => {
  const {services} = await openCounter();
  await recordFor(5000);
  await setAppState('background');
  expect(services.recorder.isRecording()).toBe(false);
  expect(services.transcriber.start).not.toHaveBeenCalled();
  await setAppState('active');

  expect(
    screen.getByText(/^Recording stopped when you left/),
  ).toBeOnTheScreen();
  expect(getWordCountField()).toHaveDisplayValue('7');
});

it('records although the permission prompt backgrounded the app', async () => {
  const {services} = await openCounter();
  services.permissions.requestMicrophone.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 1000, true)),
  );
  await pressButton('Record');
  await setAppState('background');
  await setAppState('active');
  await advanceTime(2000);

  expect(services.recorder.isRecording()).toBe(true);
});

it('keeps the recording when the screen is closed, and across a relaunch', async () => {
  const device = await openCounter();
  await recordFor(5000);
  await pressButton('Back');
  await relaunchApp(device);
  await openTool('Fluency Counter');
  await pressButton('Play recording');
  await advanceTime(2000);

  expect(screen.getByText('0:02')).toBeOnTheScreen();
});

it('counts the words of a recording that was ended by leaving the screen', async () => {
  await openCounter();
  await recordFor(5000);
  await pressButton('Back');

  await pressButton('Fluency Counter');

  expect(getWordCountField()).toHaveDisplayValue('7');
});

it('announces a failed recognition to screen readers', async () => {
  const device = await openCounter();
  device.conditions.add('transcriptionFails');
  await recordFor(5000);
  await pressButton('Stop recording');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    MANUAL_ENTRY_MESSAGE,
  );
});

it('reports and deletes a recording that a kill left unfinalized', async () => {
  const device = await openCounter();
  await recordFor(5000);
  await tapDisfluency('Block', 2);
  // A killed process runs no clean-up, and its recorder is gone.
  jest
    .spyOn(device.services.recorder, 'stop')
    .mockReturnValue(new Promise(() => {}));
  jest.spyOn(device.services.recorder, 'isRecording').mockReturnValue(false);
  await relaunchApp(device);
  await openTool('Fluency Counter');

  expect(screen.getByText(/that audio was lost/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Block, 2'})).toBeOnTheScreen();
  expect(await listAudioFiles(device)).toEqual([]);
});

it('reports a recorder that fails to start', async () => {
  const {services} = await openCounter();
  jest
    .spyOn(services.recorder, 'start')
    .mockRejectedValue(new Error('The microphone is busy'));
  await pressButton('Record');

  expect(screen.getByText(/^Couldn’t record/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
});

it('finalizes a running recording on Save', async () => {
  await openCounter();
  await typeText('Word count', '100');
  await recordFor(3000);
  await pressButton('Save');
  await pressButton('Maya Reyes');
  await pressButton('Play recording');

  expect(
    screen.getByRole('button', {name: 'Pause recording'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

it('deletes the recording and keeps the word count', async () => {
  const device = await openCounter();
  await recordFor(1000);
  await pressButton('Stop recording');
  await pressButton('Recording options');
  await pressButton('Delete recording');
  await pressButton('Delete');

  expect(await listAudioFiles(device)).toEqual([]);
  expect(getWordCountField()).toHaveDisplayValue('7');
});
