import {screen} from '@testing-library/react-native';
import {DATABASE_PATH} from '../../dev/standIns/createDatabaseFile';
import {KEY_PATH} from '../../dev/standIns/createStorageServices';
import {listTemporaryFiles} from '../support/backups';
import {
  chooseArchive,
  createArchiveBytes,
  submitPassword,
  waitForText,
  waitUntil,
} from '../support/backupScreens';
import {AUDIO_NAME, openStoreWithEveryTable} from '../support/everyTable';
import {openTestStore} from '../support/openTestStore';
import {
  launchApp,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

const queryHomeTab = () => screen.queryByRole('tab', {name: 'Home'});

it.each([
  ['keyStoreFails', 'Can’t unlock your data yet'],
  ['readsFail', 'Something went wrong'],
  ['keyLost', 'The key to your records is missing'],
])(
  'explains the condition %s, and opens once it has passed',
  async (condition, title) => {
    const {device} = await openTestStore();
    device.conditions.add(condition);
    await launchApp(device);
    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();

    device.conditions.clear();
    await pressButton('Try again');

    expect(queryHomeTab()).toBeOnTheScreen();
  },
);

it('asks for an update when the database is newer', async () => {
  await renderApp({
    seed: transaction => transaction.execute('PRAGMA user_version = 99'),
  });

  expect(
    screen.getByRole('heading', {name: 'Update Tallylark'}),
  ).toBeOnTheScreen();
});

it('deletes the temporary files and orphaned audio that a crash left', async () => {
  const {device} = await openStoreWithEveryTable();
  const {files} = device.services;
  await files.writeText(`${files.temporaryDirectory}/0.dat`, 'plaintext');
  await files.writeText(`${files.audioDirectory}/orphan.m4a`, '');

  await launchApp(device);

  expect(listTemporaryFiles(device)).toEqual([]);
  expect(await files.listDirectory(files.audioDirectory)).toEqual([AUDIO_NAME]);
});

it('opens when the audio clean-up fails', async () => {
  const {device} = await openTestStore();
  jest
    .spyOn(device.services.files, 'listDirectory')
    .mockRejectedValue(new Error('EIO'));

  await launchApp(device);

  expect(queryHomeTab()).toBeOnTheScreen();
});

it('replaces a screen that throws, and recovers on retry', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {services} = await renderApp();
  services.authenticator.isAvailable.mockImplementation(() => {
    throw new Error('The native module is missing');
  });
  await pressButton('Settings');
  expect(
    screen.getByRole('heading', {name: 'Something went wrong'}),
  ).toBeOnTheScreen();

  await pressButton('Try again');

  expect(queryHomeTab()).toBeOnTheScreen();
  consoleSpy.mockRestore();
});

describe('with a lost key', () => {
  let archiveBytes: Uint8Array;

  beforeAll(async () => {
    archiveBytes = await createArchiveBytes('Maya');
  });

  async function launchWithoutKey() {
    const {device} = await openStoreWithEveryTable('Theo');
    await device.disk.remove(KEY_PATH);
    await launchApp(device);
    return device;
  }

  it('restores a backup in place of the unreadable database', async () => {
    const device = await launchWithoutKey();
    const {files} = device.services;
    await pressButton('Restore a backup');
    await chooseArchive(device, archiveBytes);
    await submitPassword();
    await waitForText('Checked and complete');

    await pressButton('Restore backup');
    await pressButton('Replace');
    await waitUntil(queryHomeTab);

    await openTab('Caseload');
    expect(
      screen.getByRole('button', {name: /^Maya Mayason/}),
    ).toBeOnTheScreen();
    expect(await files.listDirectory(files.audioDirectory)).toHaveLength(1);
  });

  it('keeps the unreadable database when the backup is refused', async () => {
    const device = await launchWithoutKey();
    const databaseBytes = device.disk.entries.get(DATABASE_PATH);
    await pressButton('Restore a backup');
    await chooseArchive(device, archiveBytes);

    await submitPassword('wrong');
    await waitForText(/^Wrong password/);

    expect(device.disk.entries.get(DATABASE_PATH)).toBe(databaseBytes);
    expect(device.disk.entries.has(KEY_PATH)).toBe(false);
  });

  it('starts over after a typed confirmation', async () => {
    const {services} = await launchWithoutKey();
    await pressButton('Start over with no records');
    await typeText('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete and start over');

    expect(queryHomeTab()).toBeOnTheScreen();
    expect(
      await services.files.listDirectory(services.files.audioDirectory),
    ).toEqual([]);
  });
});
