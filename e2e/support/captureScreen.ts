import path from 'node:path';
import type {Page} from '@playwright/test';
import {listAccessibilityViolations} from './listAccessibilityViolations';
import {expect, test} from './test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const TRANSITION_MS = 400;

/** Writes screenshots/<project>/<name>.png. An accessibility project scans the screen instead. */
export async function captureScreen(page: Page, name: string) {
  const projectName = test.info().project.name;
  await page.waitForTimeout(TRANSITION_MS);
  if (projectName.startsWith('accessibility')) {
    expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
  } else {
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`),
    });
  }
}
