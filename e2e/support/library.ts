import type {Page} from '@playwright/test';
import {getField, openApp, openTab, pressButton} from './actions';

export async function openLibrary(page: Page) {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Library');
}

/** Expands the guide of a sample client's latest one-to-one session. */
export async function openBillingGuide(page: Page) {
  await openApp(page);
  await openTab(page, 'Caseload');
  await getField(page, 'Search name or diagnosis').fill('Walter');
  await pressButton(page, /^Walter Hughes/);
  await openTab(page, 'Sessions');
  await page
    .getByRole('button', {name: /^Jan \d+, 2027 · .* \d+ min/})
    .first()
    .click();
  await pressButton(page, /^Billing guide/);
}

export async function setAreaChecked(
  page: Page,
  area: string,
  isChecked: boolean,
) {
  await page
    .getByRole('checkbox', {name: area, exact: true})
    .setChecked(isChecked);
}
