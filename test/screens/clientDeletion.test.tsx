import {screen} from '@testing-library/react-native';
import {buildClient, buildSessionRecord} from '../support/factories';
import {
  enterUtterance,
  listAudioFiles,
  openClientTab,
  recordFor,
} from '../support/measureActions';
import {openTestStore} from '../support/openTestStore';
import {openTab, pressButton, renderApp, typeText} from '../support/renderApp';
import type {TestDevice} from '../support/createTestDevice';

const maya = buildClient();
const noah = buildClient({firstName: 'Noah'});

async function deleteOpenClient() {
  await pressButton('More options');
  await pressButton('Delete client');
  await pressButton('Delete');
}

async function startRecordedSample(firstName: string) {
  await openClientTab(firstName, 'Fluency');
  await pressButton('New fluency sample');
  await recordFor(1000);
  await pressButton('Stop recording');
}

/** Closes the app and counts the rows that are on disk. */
async function countRows(device: TestDevice, sources: string[]) {
  screen.unmount();
  const {database} = await openTestStore({device});
  const rowCounts = [];
  for (const source of sources) {
    rowCounts.push((await database.execute(`SELECT id FROM ${source}`)).length);
  }
  return rowCounts;
}

it('acceptance check 12: deleting a client removes their records and audio, and the dashboard counts drop', async () => {
  const device = await renderApp({
    clients: [maya, noah],
    sessionRecords: [buildSessionRecord(maya, [{correct: 8, incorrect: 2}])],
  });
  expect(screen.getByLabelText(/^Total clients.*: 2$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions this month: 1')).toBeOnTheScreen();
  await startRecordedSample('Maya');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('MLU');
  await pressButton('New MLU sample');
  await enterUtterance('he jumped');
  await pressButton('Save');
  expect(await listAudioFiles(device)).toHaveLength(1);

  await deleteOpenClient();
  await openTab('Home');

  expect(screen.getByLabelText(/^Total clients.*: 1$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions this month: 0')).toBeOnTheScreen();
  expect(await listAudioFiles(device)).toEqual([]);
  expect(
    await countRows(device, [
      'sessions',
      'trial_targets',
      'fluency_samples',
      'mlu_samples',
    ]),
  ).toEqual([0, 0, 0, 0]);
});

it('deletes that client’s drafts and draft recording, and no one else’s', async () => {
  const device = await renderApp({clients: [maya, noah]});
  await startRecordedSample('Noah');
  await pressButton('Back');
  await pressButton('Back');
  const expectedFileNames = await listAudioFiles(device);
  await startRecordedSample('Maya');
  await pressButton('Back');
  await openTab('MLU');
  await pressButton('New MLU sample');
  await typeText('Utterance', 'he jumped');
  await pressButton('Back');

  await deleteOpenClient();

  expect(await listAudioFiles(device)).toEqual(expectedFileNames);
  expect(
    await countRows(device, ["stored_values WHERE id LIKE 'sampleDraft:%'"]),
  ).toEqual([1]);
});
