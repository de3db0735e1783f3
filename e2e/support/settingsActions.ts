import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {getVisibleText, pressButton} from './actions';
import {expect} from './test';

export const BACKUP_PASSWORD = 'correct horse battery';

/** Starts on the Back up screen. */
export async function createBackup(page: Page) {
  await page.getByLabel('Backup password').fill(BACKUP_PASSWORD);
  await page.getByLabel('Repeat password').fill(BACKUP_PASSWORD);
  await pressButton(page, 'Create backup');
}

export async function waitForBackup(page: Page) {
  await expect(getVisibleText(page, 'Your backup is ready')).toBeVisible({
    timeout: 30_000,
  });
}

/** Resolves with the saved file, in the form that a file chooser takes. */
export async function saveBackup(page: Page) {
  await pressButton(page, 'Save or send backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save file'),
  ]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await readFile(await download.path()),
  };
}

export async function chooseBackup(
  page: Page,
  file: Awaited<ReturnType<typeof saveBackup>>,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose file'),
  ]);
  await chooser.setFiles(file);
}

export async function openBackup(page: Page, password = BACKUP_PASSWORD) {
  await page.getByLabel('Backup password').fill(password);
  await pressButton(page, 'Open backup');
}

/** Starts on the Settings screen. */
export async function enableAppLock(page: Page) {
  const lockSwitch = page.getByRole('switch', {name: 'App lock'});
  await lockSwitch.click();
  await pressButton(page, 'Authenticate');
  await expect(lockSwitch).toBeChecked();
}
