import type {Page} from '@playwright/test';
import {
  chooseOption,
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setCondition,
} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {
  enterCounts,
  getChart,
  openClientTab,
  openSession,
} from '../support/history';
import {expect, test} from '../support/test';

const GOAL = 'Initial /r/ in words';

async function addClient(page: Page) {
  await openApp(page, {scenario: 'empty'});
  await pressButton(page, 'Add your first client');
  await getField(page, 'First name').fill('Maya');
  await pressButton(page, 'Save');
}

async function addGoal(page: Page) {
  await pressButton(page, 'Add goal');
  await getField(page, 'Goal').fill(GOAL);
  await chooseOption(page, 'Articulation');
  await pressButton(page, 'Save');
}

test('timeline and missed session', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Maya Reyes', 'Sessions');
  await captureScreen(page, 'sessions-timeline');
  await pressButton(page, 'Log missed');
  await captureScreen(page, 'sessions-missed-sheet');
  await pressButton(page, 'Client absent');
  await captureScreen(page, 'sessions-missed-logged');
  await page.clock.fastForward(10_000);
  await openSession(page, 'Jan 11, 2027');
  await captureScreen(page, 'summary-missed');
  await pressButton(page, 'Log make-up from paper');
  await captureScreen(page, 'session-edit-make-up');
  await enterCounts(page, GOAL, 17, 3);
  await pressButton(page, 'Save');
  await captureScreen(page, 'summary-make-up');
});

test('group summary and correction', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Maya Reyes', 'Sessions');
  await openSession(page, 'Jan 7, 2027');
  await captureScreen(page, 'summary-group');
  await setCondition(page, 'writesFail', true);
  await getField(page, 'Notes').fill('Self-corrected twice.');
  await captureScreen(page, 'summary-note-failed');
  await setCondition(page, 'writesFail', false);
  await pressButton(page, 'Try again');
  await pressButton(page, 'Edit session');
  await captureScreen(page, 'session-edit');
  await pressButton(page, /^Cue level, Initial/);
  await captureScreen(page, 'session-edit-cue-level');
  await chooseOption(page, 'Independent');
  await getField(page, `Correct, ${GOAL}`).fill('x');
  await pressButton(page, 'Save');
  await captureScreen(page, 'session-edit-invalid');
  await enterCounts(page, GOAL, 17, 3);
  await getField(page, 'Length').fill('300');
  await pressButton(page, 'Save');
  await captureScreen(page, 'session-edit-long');
  await pressButton(page, 'Keep editing');
  await pressButton(page, /^Client, /);
  await pressButton(page, 'Amara Okafor');
  await captureScreen(page, 'session-edit-reassigned');
  await pressButton(page, 'Delete session');
  await captureScreen(page, 'session-edit-delete');
});

test('saved SOAP note', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Maya Reyes', 'Sessions');
  await openSession(page, 'Jan 7, 2027');
  await pressButton(page, 'Make SOAP note');
  await pressButton(page, 'Generate note');
  await expect(getVisibleText(page, /^Saved/)).toBeVisible();
  await pressButton(page, 'Back');
  await getButton(page, 'Copy SOAP note').scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-soap');
});

test('long name', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Maximiliana', 'Sessions');
  await openSession(page, 'Jan 8, 2027');
  await captureScreen(page, 'summary-long-name');
});

test('progress and report', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Maya Reyes', 'Progress');
  await getChart(page, GOAL).click({position: {x: 190, y: 60}});
  await captureScreen(page, 'progress');
  await chooseOption(page, 'All');
  await captureScreen(page, 'progress-all');
  await pressButton(page, `View data, ${GOAL} accuracy`);
  await captureScreen(page, 'progress-data');
  await pressButton(page, 'Close');
  await getButton(page, /^View data/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-measures');
  await pressButton(page, 'Report');
  await captureScreen(page, 'progress-report');
  await getField(page, 'Report text').fill('Maya worked hard this term.');
  await chooseOption(page, 'Year');
  await captureScreen(page, 'progress-report-outdated');
  await pressButton(page, 'Rewrite');
  await getField(page, 'From').fill('13/01/2026');
  await getField(page, 'To').focus();
  await captureScreen(page, 'progress-report-invalid');
});

test('first sessions of a new client', async ({page}) => {
  await addClient(page);
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-no-goals');
  await addGoal(page);
  await captureScreen(page, 'progress-no-trials');
  await openTab(page, 'Sessions');
  await captureScreen(page, 'sessions-empty');
  await pressButton(page, 'Log past session');
  await getField(page, 'Date').fill('01/04/2027');
  await enterCounts(page, GOAL, 8, 2);
  await captureScreen(page, 'session-edit-new');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Session summary')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Progress');
  await getChart(page, GOAL).click();
  await captureScreen(page, 'progress-one-point');

  await openTab(page, 'Sessions');
  await pressButton(page, 'Log past session');
  await getField(page, 'Date').fill('01/07/2027');
  await enterCounts(page, GOAL, 9, 1);
  await pressButton(page, 'Save and add another');
  await expect(getField(page, `Correct, ${GOAL}`)).toHaveValue('');
  await enterCounts(page, GOAL, 17, 3);
  await getField(page, 'Notes').fill(
    'Self-corrected twice without the mirror.',
  );
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Mark met/)).toBeVisible();
  await page.clock.fastForward(10_000);
  await captureScreen(page, 'summary-mark-met');
});

test('failed load', async ({page}) => {
  await addClient(page);
  await expect(page.getByRole('tab', {name: 'Sessions'})).toBeVisible();
  await setCondition(page, 'readsFail', true);
  await openTab(page, 'Sessions');
  await captureScreen(page, 'sessions-error');
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-error');
});

test('unassigned session', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Caseload');
  await pressButton(page, 'More options');
  await pressButton(page, /blank/i);
  await pressButton(page, 'Correct, Target 1');
  await pressButton(page, 'Finish');
  await expect(getButton(page, 'Assign')).toBeVisible();
  await captureScreen(page, 'summary-unassigned');
  await pressButton(page, 'Assign');
  await pressButton(page, 'Eli Lindqvist');
  await chooseOption(page, GOAL);
  await captureScreen(page, 'summary-link-targets');
});
