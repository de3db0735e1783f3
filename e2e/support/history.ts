import type {Page} from '@playwright/test';
import {getField, openTab, pressButton} from './actions';

export async function openClientTab(page: Page, name: string, tab: string) {
  await openTab(page, 'Caseload');
  await getField(page, 'Search name or diagnosis').fill(name);
  await pressButton(page, new RegExp(`^${name}`));
  await openTab(page, tab);
}

/** Opens a summary from the Sessions tab. `date` is written as "Jan 7, 2027". */
export async function openSession(page: Page, date: string) {
  await pressButton(page, new RegExp(`^${date} · `));
}

export async function enterCounts(
  page: Page,
  target: string,
  correct: number,
  incorrect: number,
) {
  await getField(page, `Correct, ${target}`).fill(String(correct));
  await getField(page, `Incorrect, ${target}`).fill(String(incorrect));
}

export function getChart(page: Page, goalLabel: string) {
  return page.getByRole('img', {name: `${goalLabel} accuracy chart`});
}
