import type {Page} from '@playwright/test';
import {
  chooseOption,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {chooseTextFile} from '../support/chooseFile';
import {expect, test} from '../support/test';

const CASELOAD = `Student ID,Student,Birthdate,School,Disability,IEP Due,Area,Baseline,Goal
1,"Featherstonehaugh-Vandenberg, Maximiliana Josephine",4/17/19,Alder Creek Elementary and Middle School,Speech or Language Impairment,5/12/27,Articulation,30%,Max will produce /s/ in words with 90% accuracy.
1,"Featherstonehaugh-Vandenberg, Maximiliana Josephine",4/17/19,,,,Communication,Uses two-word phrases,Max will answer wh- questions about a story.
2,Theo Ames,2/30/15,Birch Elementary,Stuttering,,,,Theo will use easy onsets in sentences.
3,Maya Reyes,,Birch Elementary,,,,,`;

async function openCaseloadAction(page: Page, name: string | RegExp) {
  await openApp(page);
  await openTab(page, 'Caseload');
  await pressButton(page, 'More options');
  await pressButton(page, name);
}

test('import from a file', async ({page}) => {
  await openCaseloadAction(page, 'Import a spreadsheet');
  await captureScreen(page, 'import');
  await chooseTextFile(page, 'report.pdf', '%PDF-1.7');
  await expect(getVisibleText(page, /^Couldn’t read/)).toBeVisible();
  await captureScreen(page, 'import-refused');

  await chooseTextFile(page, 'caseload.csv', CASELOAD);
  await expect(getVisibleText(page, 'Check import')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await pressButton(page, /^Columns/);
  await captureScreen(page, 'import-columns');
  await pressButton(page, 'School, Site');
  await captureScreen(page, 'import-column-field');
  await chooseOption(page, 'Site');
  await pressButton(page, 'Done');
  await pressButton(page, 'Choose');
  await captureScreen(page, 'import-domain');
  await pressButton(page, 'Close');
  await getVisibleText(page, 'Columns').hover();
  await page.mouse.wheel(0, 690);
  await captureScreen(page, 'import-clients');
});

test('import pasted rows', async ({page}) => {
  await openCaseloadAction(page, 'Import a spreadsheet');
  await pressButton(page, 'Paste rows');
  await getField(page, 'Spreadsheet rows').fill(
    'Ada Lund\t4/17/19\nBen Ames\t5/20/15',
  );
  await captureScreen(page, 'import-paste');
  await pressButton(page, 'Preview rows');
  await expect(getVisibleText(page, 'Check import')).toBeVisible();
  await captureScreen(page, 'import-no-name-column');
});

test('export', async ({page}) => {
  await openCaseloadAction(page, /^Export/);
  await captureScreen(page, 'export');
  await chooseOption(page, 'One client');
  await chooseOption(page, 'Choose dates');
  await pressButton(page, 'Share CSV');
  await captureScreen(page, 'export-errors');
});
