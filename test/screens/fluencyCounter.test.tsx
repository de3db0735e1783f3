import {fireEvent, screen} from '@testing-library/react-native';
import {buildClient} from '../support/factories';
import {
  listAudioFiles,
  openClientTab,
  openTool,
  recordFor,
  tapDisfluency,
} from '../support/measureActions';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

const noah = buildClient({firstName: 'Noah', lastInitialOrName: 'B.'});
const maya = buildClient();

async function openCounter() {
  const device = await renderApp({clients: [noah, maya]});
  await openTool('Fluency Counter');
  return device;
}

async function countExampleSample() {
  await tapDisfluency('Part-word repetition', 3);
  await tapDisfluency('Block', 2);
  await tapDisfluency('Interjection', 5);
  await typeText('Word count', '200');
}

async function startCountFor(firstName: string) {
  await openClientTab(firstName, 'Fluency');
  await pressButton('New fluency sample');
}

it('acceptance check 4: 3 part-word, 2 blocks and 5 interjections in 200 words', async () => {
  await openCounter();
  await countExampleSample();

  expect(screen.getByLabelText('%SLD: 2.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per 100 words: 5.0')).toBeOnTheScreen();
  expect(screen.getByText('Typical range')).toBeOnTheScreen();
  expect(screen.getByText('Screening guide only')).toBeOnTheScreen();
});

it('acceptance check 5: a word count of 0 shows dashes and disables Save', async () => {
  await openCounter();
  await countExampleSample();
  await typeText('Word count', '0');

  expect(screen.getByLabelText('%SLD: —')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per 100 words: —')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('refuses a word count that is not a whole number', async () => {
  await openCounter();
  await typeText('Word count', '12.5');

  expect(screen.getByText(/^Enter a whole number/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('restores the counts and their undo order after a kill', async () => {
  const device = await openCounter();
  await countExampleSample();
  await relaunchApp(device);
  await openTool('Fluency Counter');
  await pressButton('Undo');

  expect(
    screen.getByRole('button', {name: 'Interjection, 4'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('%SLD: 2.5')).toBeOnTheScreen();
});

it('asks for a client on Save, and then starts the next count from 0', async () => {
  await openCounter();
  await countExampleSample();
  await pressButton('Save');
  await pressButton('Noah B.');

  expect(screen.getByText('Jan 11, 2027 · Noah B.')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Fluency Counter');
  expect(screen.getByRole('button', {name: 'Block, 0'})).toBeOnTheScreen();
});

it('saves one sample for a double tap', async () => {
  await renderApp({clients: [noah]});
  await startCountFor('Noah');
  await countExampleSample();
  const saveButton = screen.getByRole('button', {name: 'Save'});
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  await pressButton('Back');

  expect(screen.getAllByRole('button', {name: /2\.5 %SLD/})).toHaveLength(1);
});

it('keeps the counts on screen when storage is full, and saves on retry', async () => {
  const device = await renderApp({clients: [noah]});
  await startCountFor('Noah');
  device.conditions.add('writesFail');
  await countExampleSample();
  expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
  await pressButton('Save');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

  device.conditions.delete('writesFail');
  await pressButton('Save');

  expect(
    screen.getByRole('heading', {name: 'Fluency sample'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('%SLD: 2.5')).toBeOnTheScreen();
});

it('keeps a separate draft for each client', async () => {
  await renderApp({clients: [noah, maya]});
  await startCountFor('Noah');
  await tapDisfluency('Block', 4);
  await pressButton('Back');
  await pressButton('Back');

  await startCountFor('Maya');
  expect(screen.getByRole('button', {name: 'Block, 0'})).toBeOnTheScreen();
  await countExampleSample();
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Back');

  await openClientTab('Noah', 'Fluency');
  await pressButton('Resume');
  expect(screen.getByRole('button', {name: 'Block, 4'})).toBeOnTheScreen();
});

it('offers a client’s draft by name when opened from Tools', async () => {
  const device = await renderApp({clients: [noah]});
  await startCountFor('Noah');
  await tapDisfluency('Block', 4);
  await relaunchApp(device);
  await openTool('Fluency Counter');

  expect(screen.getByRole('button', {name: 'Block, 0'})).toBeOnTheScreen();
  expect(screen.getByText('Unfinished sample for Noah B.')).toBeOnTheScreen();
  await pressButton('Resume');
  expect(screen.getByRole('button', {name: 'Block, 4'})).toBeOnTheScreen();
});

it('discards the counts and a running recording after confirmation', async () => {
  const device = await openCounter();
  await recordFor(1000);
  await tapDisfluency('Block');
  await pressButton('Discard this sample');
  await pressButton('Discard');

  expect(screen.getByRole('button', {name: 'Block, 0'})).toBeOnTheScreen();
  expect(device.services.recorder.isRecording()).toBe(false);
  expect(await listAudioFiles(device)).toEqual([]);
});
