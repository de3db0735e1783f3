import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setAppState,
} from './support/actions';
import {
  chooseBackup,
  createBackup,
  enableAppLock,
  openBackup,
  saveBackup,
  waitForBackup,
} from './support/settingsActions';
import {expect, test} from './support/test';

test('a backup moves the caseload to a fresh install', async ({page}) => {
  test.slow();
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up/);
  await createBackup(page);
  await waitForBackup(page);
  const file = await saveBackup(page);

  await page.goto('/?scenario=empty');
  await pressButton(page, /^Restore/);
  await chooseBackup(page, file);
  await openBackup(page);
  await pressButton(page, 'Restore backup');
  await expect(getVisibleText(page, 'Backup restored')).toBeVisible({
    timeout: 30_000,
  });

  await page.reload();
  await pressButton(page, 'Settings');
  await expect(getField(page, 'Your name')).toHaveValue('Dana Whitfield');
});

test('the lock hides a half-typed form and gives it back', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await enableAppLock(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Caseload');
  await pressButton(page, 'Add client');
  await getField(page, 'First name').fill('Zenobia');

  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await pressButton(page, 'Cancel prompt');
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(getField(page, 'First name')).toBeHidden();
  await pressButton(page, 'Unlock');
  await pressButton(page, 'Authenticate');

  await expect(getField(page, 'First name')).toHaveValue('Zenobia');
  await expect(getButton(page, 'Unlock')).toBeHidden();
});
