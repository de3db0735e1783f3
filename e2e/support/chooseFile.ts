import type {Page} from '@playwright/test';
import {pressButton} from './actions';

/** Presses "Choose file" and answers the picker with a text file. */
export async function chooseTextFile(page: Page, name: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(text)});
}
