import type {Page} from '@playwright/test';
import {getButton, getField, openTab, pressButton} from './actions';

const STORAGE_DELAY_MS = 1500;

export async function startClientSession(page: Page, clientName: string) {
  await openTab(page, 'Caseload');
  await getField(page, 'Search name or diagnosis').fill(clientName);
  await pressButton(page, `Start session, ${clientName}`);
  await getButton(page, 'Finish').waitFor();
}

/** `pattern` has a `+` for each correct response and a `-` for each incorrect one. */
export async function tallyResponses(
  page: Page,
  targetName: string,
  pattern: string,
) {
  for (const mark of pattern) {
    await pressButton(
      page,
      `${mark === '+' ? 'Correct' : 'Incorrect'}, ${targetName}`,
    );
  }
}

/** Reloads once the preview has copied its last commit to IndexedDB, which a phone does not need. */
export async function reloadApp(page: Page) {
  await page.waitForTimeout(STORAGE_DELAY_MS);
  await page.reload();
}
