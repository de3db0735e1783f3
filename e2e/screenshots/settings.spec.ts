import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  pressButton,
  setAppState,
} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {
  chooseBackup,
  createBackup,
  enableAppLock,
  openBackup,
  saveBackup,
  waitForBackup,
} from '../support/settingsActions';
import {expect, test} from '../support/test';

test('settings, about and the lock', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');

  await pressButton(page, /^Delete all data/);
  await captureScreen(page, 'settings-delete-all');
  await pressButton(page, 'Close');

  await pressButton(page, /^About and privacy/);
  await captureScreen(page, 'about');
  await getButton(page, /^Open-source licenses/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'about-sources');
  await pressButton(page, /^Open-source licenses/);
  await captureScreen(page, 'licences');
  await pressButton(page, /^@exodus\/bytes/);
  await captureScreen(page, 'licence-text');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await enableAppLock(page);
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await pressButton(page, 'Cancel prompt');
  await captureScreen(page, 'app-locked');
});

test('settings on a new phone without a passcode', async ({page}) => {
  await openApp(page, {scenario: 'empty', conditions: ['noPasscode']});
  await pressButton(page, 'Settings');
  await getField(page, 'Your name').fill('Dana Whitfield');
  await captureScreen(page, 'settings-editing');
});

test('backup and restore', async ({page}) => {
  test.slow();
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up/);
  await captureScreen(page, 'backup');
  await createBackup(page);
  await waitForBackup(page);
  await captureScreen(page, 'backup-ready');
  const file = await saveBackup(page);
  await captureScreen(page, 'backup-sent');
  await pressButton(page, 'Done');

  await pressButton(page, /^Restore a backup/);
  await captureScreen(page, 'restore');
  await chooseBackup(page, file);
  await openBackup(page, 'wrong');
  await expect(getVisibleText(page, /^Wrong password/)).toBeVisible();
  await captureScreen(page, 'restore-wrong-password');
  await openBackup(page);
  await getButton(page, 'Restore backup').waitFor();
  await captureScreen(page, 'restore-review');
  await pressButton(page, 'Restore backup');
  await captureScreen(page, 'restore-confirm');
});

test('backup in progress', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up/);
  // The archiver's key derivation never settles, which holds the progress panel.
  await page.evaluate(() => {
    crypto.subtle.deriveBits = () => new Promise(() => {});
  });
  await createBackup(page);
  await expect(getVisibleText(page, 'Encrypting the backup')).toBeVisible();
  await captureScreen(page, 'backup-progress');
});
