import {fireEvent, screen} from '@testing-library/react-native';
import {subDays} from 'date-fns';
import {fluencySampleTable} from '@modules/fluency';
import {buildClient, NOW} from '../support/factories';
import {listAudioFiles, openClientTab} from '../support/measureActions';
import {buildCounts, buildFluencySample} from '../support/measureFactories';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

const client = buildClient();
const samples = [
  buildFluencySample(client, {
    id: 'earlier',
    date: subDays(NOW, 30).getTime(),
    counts: buildCounts({block: 12}),
    wordCount: 100,
    audioUri: 'earlier.m4a',
    audioDurationMs: 60_000,
  }),
  buildFluencySample(client, {
    id: 'later',
    audioUri: 'later.m4a',
    audioDurationMs: 60_000,
  }),
];

async function openLaterSample() {
  const device = await renderApp({
    clients: [client],
    seed: transaction => fluencySampleTable.save(transaction, samples),
  });
  const {files} = device.services;
  for (const {audioUri} of samples) {
    await files.writeText(`${files.audioDirectory}/${audioUri}`, '60000');
  }
  await openClientTab('Maya', 'Fluency');
  await pressButton(/^Jan 11, 2027/);
  return device;
}

it('plays from a position that was set before playback', async () => {
  await openLaterSample();
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  await pressButton('Play recording');
  await advanceTime(2000);

  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

it('reports a missing audio file', async () => {
  const {files} = (await openLaterSample()).services;
  await files.remove(`${files.audioDirectory}/later.m4a`);
  await pressButton('Play recording');

  expect(screen.getByText(/^Couldn’t play the recording/)).toBeOnTheScreen();
});

it('recalculates the metrics after an edit', async () => {
  await openLaterSample();
  await pressButton('Edit sample');
  await pressButton('Increase, Block');
  await typeText('Word count', '90');
  await pressButton('Save');

  expect(screen.getByLabelText('%SLD: 10.0')).toBeOnTheScreen();
  expect(screen.getByText('Severe')).toBeOnTheScreen();
});

it('refuses a future date', async () => {
  await openLaterSample();
  await pressButton('Edit sample');
  await typeText('Date', '01/12/2027');
  await pressButton('Save');

  expect(screen.getByText('Enter today or an earlier date.')).toBeOnTheScreen();
});

it('deletes the audio file with its sample', async () => {
  const device = await openLaterSample();
  await pressButton('More options');
  await pressButton('Delete sample');
  await pressButton('Delete');

  expect(await listAudioFiles(device)).toEqual(['earlier.m4a']);
  expect(screen.getAllByRole('button', {name: /%SLD/})).toHaveLength(1);
});

it('copies a summary', async () => {
  const {services} = await openLaterSample();
  await pressButton('Copy summary');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'Fluency sample, Jan 11, 2027\nWords: 200\n%SLD: 4.0\nDisfluencies per 100 words: 4.0\nSeverity: Mild (screening guide only)\nBlock: 8',
  );
});

it('compares a sample with the one before it', async () => {
  await openLaterSample();
  await pressButton('Compare');

  expect(screen.getByText('%SLD fell 8.0 in 30 days')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Block: earlier 12.0 (12), later 4.0 (8)'),
  ).toBeOnTheScreen();
});

it('plays one of the compared recordings at a time', async () => {
  await openLaterSample();
  await pressButton('Compare');
  await pressButton('Play recording, Dec 12, 2026');
  await pressButton('Play recording, Jan 11, 2027');

  expect(
    screen.getByRole('button', {name: /^Pause recording/}),
  ).toHaveAccessibleName(/Jan 11/);
});

it('charts %SLD on the Progress tab', async () => {
  await openLaterSample();
  await pressButton('Back');
  await openTab('Progress');

  expect(
    await screen.findByRole('img', {name: /^%SLD over samples.*4\.0 %SLD/}),
  ).toBeOnTheScreen();
});
