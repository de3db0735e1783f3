import {readFile} from 'node:fs/promises';
import {
  chooseOption,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from './support/actions';
import {chooseTextFile} from './support/chooseFile';
import {expect, test} from './support/test';

const CASELOAD = `Speech caseload

Student;Birthdate;Area;Baseline;Goal
"Peña, Zoë";4/17/19;Articulation;30%;Zoë will produce /s/ in words.
"Peña, Zoë";4/17/19;;;Zoë will answer wh- questions.
Theo Ames;12/2/15;Fluency;;Theo will use easy onsets.`;

test('imports a caseload, and its exported client list adds nothing', async ({
  page,
}) => {
  await openApp(page, {scenario: 'empty'});
  await pressButton(page, 'Import a spreadsheet');
  await chooseTextFile(page, 'caseload.csv', CASELOAD);
  await pressButton(page, 'Choose');
  await chooseOption(page, 'Language');
  await pressButton(page, 'Import 2 clients');
  await expect(getButton(page, /^Zoë Peña, 7;8/)).toBeVisible();

  await pressButton(page, 'More options');
  await pressButton(page, /^Export/);
  await chooseOption(page, 'Client list');
  await pressButton(page, 'Share CSV');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save file');
  const exportedText = await readFile(await (await download).path(), 'utf8');

  await pressButton(page, 'Back');
  await pressButton(page, 'More options');
  await pressButton(page, 'Import a spreadsheet');
  await chooseTextFile(page, 'clients.csv', exportedText);
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
  await expect(getVisibleText(page, /^2 clients are already/)).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await openTab(page, 'Home');
  await expect(page.getByLabel('Active goals: 3')).toBeVisible();
});
