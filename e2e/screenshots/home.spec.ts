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
import {expect, test} from '../support/test';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', {name})
    .evaluate(heading =>
      heading.parentElement?.parentElement?.parentElement?.scrollIntoView(),
    );
}

test('fresh install', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await expect(getButton(page, 'Add your first client')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('first client, with an unassigned session', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await pressButton(page, 'Add your first client');
  await getField(page, 'First name').fill('Ada');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Caseload');
  await pressButton(page, 'More options');
  await pressButton(page, /blank/i);
  await pressButton(page, /^Correct, /);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'Waiting for a client')).toBeVisible();
  await captureScreen(page, 'home-unassigned');
  await pressButton(page, 'Schedule');
  await captureScreen(page, 'schedule-empty');
});

test('dashboard and attendance', async ({page}) => {
  await openApp(page);
  await expect(getVisibleText(page, 'Accuracy by domain')).toBeAttached();
  await captureScreen(page, 'home');
  await scrollToHeading(page, 'Needs attention');
  await captureScreen(page, 'home-attention');
  await scrollToHeading(page, 'Sessions per month');
  await captureScreen(page, 'home-charts');

  await pressButton(page, /^9:15 AM/);
  await captureScreen(page, 'home-group-attendance');
  await getButton(page, /^Absent, /)
    .first()
    .click();
  await pressButton(page, /^10:00 AM/);
  await captureScreen(page, 'home-missed-reason');
  await pressButton(page, 'Client absent');
  await pressButton(page, 'Cancel the rest of today');
  await captureScreen(page, 'home-missed-day');
  await pressButton(page, 'Close');
  await pressButton(page, /^Start, .*9:15 AM$/);
  await pressButton(page, /^Minimize/);
  await getButton(page, 'Resume session').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-in-progress');
});

test('schedule', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Schedule');
  await captureScreen(page, 'schedule');
  await scrollToHeading(page, 'Not made up');
  await captureScreen(page, 'schedule-make-ups');
  await pressButton(page, /^More options, .*9:15 AM$/);
  await captureScreen(page, 'schedule-menu');
  await pressButton(page, 'Edit');
  await page.getByRole('checkbox', {name: 'Thursday'}).click();
  await captureScreen(page, 'schedule-edit-overlap');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await chooseOption(page, /^Sunday/);
  await captureScreen(page, 'schedule-empty-day');
  await pressButton(page, 'Add to schedule');
  await pressButton(page, 'Save');
  await captureScreen(page, 'schedule-add-errors');
});

test('schedule that fails to load', async ({page}) => {
  await openApp(page);
  await expect(getVisibleText(page, 'Accuracy by domain')).toBeAttached();
  await setCondition(page, 'readsFail', true);
  await pressButton(page, 'Schedule');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'schedule-load-failed');
});
