import {screen} from '@testing-library/react-native';
import {subDays} from 'date-fns';
import {DEFAULT_SETTINGS, storedSettings} from '@modules/settings';
import {listTemporaryFiles, PASSWORD} from '../support/backups';
import {
  chooseArchive,
  createArchiveBytes,
  launchWithEveryTable,
  submitPassword,
  waitForText,
} from '../support/backupScreens';
import {buildClient, NOW} from '../support/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

// Home draws its lower panels after its first frames.
const HOME_PAINT_MS = 100;

let archiveBytes: Uint8Array;

beforeAll(async () => {
  archiveBytes = await createArchiveBytes('Maya');
});

async function submitExport(password = PASSWORD, repeatedPassword = password) {
  await pressButton('Settings');
  await pressButton(/^Back up/);
  await typeText('Backup password', password);
  await typeText('Repeat password', repeatedPassword);
  await pressButton('Create backup');
}

async function openRestore() {
  await pressButton('Settings');
  await pressButton(/^Restore a backup/);
}

describe('the reminder on Home', () => {
  it.each([
    [null, 'This phone holds the only copy'],
    [31, 'Last backup 31 days ago'],
  ])('appears when the backup age in days is %s', async (ageDays, text) => {
    await renderWithBackupAge(ageDays);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('is absent 30 days after a backup', async () => {
    await renderWithBackupAge(30);

    expect(screen.queryByText('Back up your records')).toBeNull();
  });

  it('is absent without records', async () => {
    await renderApp();
    await advanceTime(HOME_PAINT_MS);

    expect(screen.queryByText('Back up your records')).toBeNull();
  });

  async function renderWithBackupAge(ageDays: number | null) {
    const lastBackupAt = ageDays && subDays(NOW, ageDays).getTime();
    await renderApp({
      clients: [buildClient()],
      seed: transaction =>
        storedSettings.write(transaction, {...DEFAULT_SETTINGS, lastBackupAt}),
    });
    await advanceTime(HOME_PAINT_MS);
  }
});

describe('Back up', () => {
  it.each([
    ['short', 'short', 'Use at least 12 characters.'],
    [PASSWORD, `${PASSWORD}!`, 'The two passwords don’t match.'],
  ])(
    'refuses the passwords %j and %j',
    async (password, repeatedPassword, message) => {
      await renderApp();

      await submitExport(password, repeatedPassword);

      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );

  it('records the date once the archive is shared', async () => {
    await launchWithEveryTable();
    await submitExport();
    await waitForText('Your backup is ready');

    await pressButton('Save or send backup');
    await pressButton('Done');

    expect(screen.getByText('Last backup Jan 11, 2027')).toBeOnTheScreen();
  });

  it('records nothing when the share sheet is dismissed, and asks before leaving', async () => {
    const {services} = await launchWithEveryTable();
    services.share.shareFile.mockResolvedValue({isDismissed: true});
    await submitExport();
    await waitForText('Your backup is ready');

    await pressButton('Save or send backup');
    await pressButton('Back');
    await pressButton('Leave');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('reports a full disk and keeps the password', async () => {
    const {conditions} = await launchWithEveryTable();
    conditions.add('writesFail');

    await submitExport();

    await waitForText(/^Couldn’t create the backup/);
    expect(screen.getByLabelText('Repeat password')).toHaveDisplayValue(
      PASSWORD,
    );
  });
});

describe('Restore a backup', () => {
  async function reviewArchive() {
    const device = await launchWithEveryTable('Theo');
    await openRestore();
    await chooseArchive(device, archiveBytes);
    await submitPassword();
    await waitForText('Checked and complete');
    return device;
  }

  it('restores on a fresh install without a warning', async () => {
    const device = await renderApp();
    await openRestore();
    await chooseArchive(device, archiveBytes);
    await submitPassword();
    await waitForText('Checked and complete');

    await pressButton('Restore backup');
    await waitForText('Backup restored');

    await openTab('Caseload');
    expect(
      screen.getByRole('button', {name: /^Maya Mayason/}),
    ).toBeOnTheScreen();
    expect(listTemporaryFiles(device)).toEqual([]);
  });

  it('shows what it will replace, and replaces it after a confirmation', async () => {
    await reviewArchive();
    expect(
      screen.getByLabelText('Clients: 1 on this phone, 1 in the backup'),
    ).toBeOnTheScreen();

    await pressButton('Restore backup');
    await pressButton('Replace');
    await waitForText('Backup restored');

    expect(screen.queryAllByText(/Theo/)).toEqual([]);
  });

  it('deletes the decrypted files when the review is left', async () => {
    const device = await reviewArchive();

    await pressButton('Back');

    expect(listTemporaryFiles(device)).toEqual([]);
  });

  it('can be retried after a full disk', async () => {
    const {conditions} = await reviewArchive();
    conditions.add('writesFail');
    await pressButton('Restore backup');
    await pressButton('Replace');
    await waitForText(/^Couldn’t restore the backup. Nothing was changed/);

    conditions.clear();
    await pressButton('Restore backup');
    await pressButton('Replace');

    await waitForText('Backup restored');
  });

  it('accepts the right password after a wrong one', async () => {
    const device = await renderApp();
    await openRestore();
    await chooseArchive(device, archiveBytes);
    await submitPassword('wrong');
    await waitForText(/^Wrong password or damaged file/);

    await submitPassword();

    await waitForText('Checked and complete');
  });

  it('refuses another kind of file before asking for a password', async () => {
    const device = await renderApp();
    await openRestore();

    await chooseArchive(device, new Uint8Array(100));

    await waitForText(/isn’t a Tallylark backup/);
    expect(listTemporaryFiles(device)).toEqual([]);
  });
});
