import type {Page} from '@playwright/test';
import {
  chooseOption,
  getButton,
  getField,
  openApp,
  openTab,
  pressButton,
  setCondition,
} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/test';

const SEARCH_LABEL = 'Search name or diagnosis';

async function openClient(page: Page, name: string) {
  await openTab(page, 'Caseload');
  await getField(page, SEARCH_LABEL).fill(name);
  await chooseOption(page, 'All');
  await pressButton(page, new RegExp(`^${name}`));
}

async function captureSheet(page: Page, buttonName: string, name: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

test('caseload list', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Caseload');
  await captureScreen(page, 'caseload');
  await captureSheet(page, 'More options', 'caseload-menu');
  await pressButton(page, 'Sort');
  await captureScreen(page, 'caseload-sort');
  await chooseOption(page, 'Last seen');
  await captureScreen(page, 'caseload-last-seen');
  await chooseOption(page, /^Discharged/);
  await captureScreen(page, 'caseload-discharged');
  await getField(page, SEARCH_LABEL).fill('maya');
  await captureScreen(page, 'caseload-no-matches');
  await pressButton(page, 'More options');
  await pressButton(page, 'Start a group session');
  await page.getByRole('checkbox', {name: 'Eli Lindqvist'}).click();
  await captureScreen(page, 'caseload-group-picker');
});

test('first client and goal', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Caseload');
  await captureScreen(page, 'caseload-empty');
  await pressButton(page, 'Add client');
  await captureScreen(page, 'client-new');
  await getField(page, 'Date of birth').fill('03/01/2030');
  await pressButton(page, 'Save');
  await captureScreen(page, 'client-errors');
  await getField(page, 'First name').fill('Maya');
  await getField(page, 'Date of birth').fill('09/01/2021');
  await pressButton(page, 'Save');
  await captureScreen(page, 'client-goals-empty');
  await pressButton(page, 'Add goal');
  await captureScreen(page, 'goal-new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'goal-errors');
  await getField(page, 'Goal').fill('Maya will produce /r/ in words.');
  await chooseOption(page, 'Articulation');
  await pressButton(page, 'Save');
  await captureScreen(page, 'client-goals-new');
  await pressButton(page, /^Maya will produce/);
  await captureScreen(page, 'goal-detail-empty');
});

test('client profile', async ({page}) => {
  await openApp(page);
  await openClient(page, 'Walter Hughes');
  await captureScreen(page, 'client-precautions');
  await pressButton(page, 'More options');
  await captureScreen(page, 'client-menu');
  await captureSheet(page, 'Profile details', 'client-profile');
  await pressButton(page, 'Edit client');
  await page.getByRole('checkbox', {name: 'Dysphagia'}).click();
  await getField(page, 'Site').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-edit-diagnoses');
  await getButton(page, 'Delete client').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-edit-notes');
  await pressButton(page, 'Delete client');
  await captureScreen(page, 'client-delete');
});

test('long name and discharged client', async ({page}) => {
  await openApp(page);
  await openClient(page, 'Maximiliana');
  await captureScreen(page, 'client-long-name');
  await pressButton(page, 'Back');
  await openClient(page, 'Owen Clarke');
  await captureScreen(page, 'client-discharged');
});

test('goals', async ({page}) => {
  await openApp(page);
  await openClient(page, 'Maya Reyes');
  await captureScreen(page, 'client-goals');
  await captureSheet(page, 'Reorder goals', 'goal-reorder');
  await getButton(page, /In progress/)
    .first()
    .click();
  await captureScreen(page, 'goal-detail');
  await captureSheet(page, 'More options', 'goal-menu');
  await pressButton(page, 'Edit goal');
  await getField(page, 'Target date').scrollIntoViewIfNeeded();
  await captureScreen(page, 'goal-edit-criterion');
});

test('goals that fail to load', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Caseload');
  await getField(page, SEARCH_LABEL).fill('Maya');
  await setCondition(page, 'readsFail', true);
  await pressButton(page, /^Maya Reyes/);
  await captureScreen(page, 'client-goals-error');
});

test('Goal Bank', async ({page}) => {
  await openApp(page);
  await openClient(page, 'Maya Reyes');
  await pressButton(page, 'Goal Bank');
  await getButton(page, /^Articulation, /).waitFor();
  await captureScreen(page, 'goal-bank');
  await getField(page, 'Search goals').fill('memory');
  await captureScreen(page, 'goal-bank-search');
  await getField(page, 'Search goals').fill('zzz');
  await captureScreen(page, 'goal-bank-no-matches');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Articulation, /);
  await captureScreen(page, 'goal-templates');
  await pressButton(page, /^Sound by word position/);
  await captureScreen(page, 'goal-template');
  await pressButton(page, 'Use');
  await captureScreen(page, 'goal-from-template');
});
