import path from 'node:path';
import type {Page} from '@playwright/test';
import {test} from './test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const TRANSITION_MS = 400;

/** Writes screenshots/<project>/<name>.png. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
}
