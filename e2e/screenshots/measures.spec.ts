import type {Page} from '@playwright/test';
import {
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

async function openTool(page: Page, name: string) {
  await openTab(page, 'Tools');
  await pressButton(page, name);
}

async function openClientTab(page: Page, firstName: string, tabName: string) {
  await openTab(page, 'Caseload');
  await page
    .getByLabel('Search name or diagnosis', {exact: true})
    .fill(firstName);
  await pressButton(page, new RegExp(`^${firstName}`));
  await openTab(page, tabName);
}

async function tapType(page: Page, name: string, tapCount: number) {
  for (let index = 0; index < tapCount; index += 1) {
    await pressButton(page, `${name}, ${index}`);
  }
}

test('fluency counter', async ({page}) => {
  await openApp(page);
  await openTool(page, 'Fluency Counter');
  await expect(getButton(page, 'Record')).toBeVisible();
  await captureScreen(page, 'fluency-counter-empty');

  await pressButton(page, 'Record');
  await tapType(page, 'Part-word repetition', 3);
  await tapType(page, 'Block', 2);
  await tapType(page, 'Interjection', 5);
  await getField(page, 'Word count').fill('200');
  await getField(page, 'Word count').blur();
  await page.clock.runFor(4000);
  await captureScreen(page, 'fluency-counter-recording');

  await pressButton(page, 'Stop recording');
  await captureScreen(page, 'fluency-counter-transcribing');
  await expect(getButton(page, 'Play recording')).toBeVisible();
  await captureScreen(page, 'fluency-counter-recorded');

  await pressButton(page, 'Recording options');
  await captureScreen(page, 'fluency-recording-options');
  await pressButton(page, 'Close');
  await getButton(page, 'Discard this sample').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fluency-counter-details');

  await pressButton(page, 'Save');
  await captureScreen(page, 'fluency-counter-choose-client');
});

test('fluency counter without a microphone', async ({page}) => {
  await openApp(page, {scenario: 'empty', conditions: ['microphoneDenied']});
  await openTool(page, 'Fluency Counter');
  await pressButton(page, 'Record');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await getField(page, 'Word count').fill('0');
  await captureScreen(page, 'fluency-counter-denied');
});

test('interrupted recording without speech recognition', async ({page}) => {
  await openApp(page, {scenario: 'empty', conditions: ['transcriptionFails']});
  await openTool(page, 'Fluency Counter');
  await pressButton(page, 'Record');
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await page.clock.runFor(3000);
  await setCondition(page, 'recordingInterrupted', true);
  await page.clock.runFor(2500);
  await expect(getVisibleText(page, /^Automatic word count/)).toBeVisible();
  await captureScreen(page, 'fluency-counter-interrupted');
});

test('fluency samples', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Noah', 'Fluency');
  await expect(getButton(page, 'Compare')).toBeVisible();
  await captureScreen(page, 'client-fluency');

  await pressButton(page, /^Jan 7, 2027/);
  await page.getByRole('slider').click();
  await captureScreen(page, 'fluency-sample');
  await pressButton(page, 'More options');
  await captureScreen(page, 'fluency-sample-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit sample');
  await captureScreen(page, 'fluency-sample-edit');
  await pressButton(page, 'Back');

  await pressButton(page, 'Compare');
  await pressButton(page, /^Earlier/);
  await captureScreen(page, 'fluency-compare-choose');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'fluency-compare');
  await getVisibleText(page, /^The cutoff of 3/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'fluency-compare-recordings');
});

test('empty tabs and an unfinished sample', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Eli', 'MLU');
  await expect(getButton(page, 'New MLU sample')).toBeVisible();
  await captureScreen(page, 'client-mlu-empty');

  await openTab(page, 'Fluency');
  await pressButton(page, 'New fluency sample');
  await tapType(page, 'Block', 1);
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'client-fluency-unfinished');
});

test('MLU calculator', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await openTool(page, 'MLU Calculator');
  await expect(getField(page, 'Utterance')).toBeVisible();
  await captureScreen(page, 'mlu-calculator-empty');

  await getField(page, 'Age in months').fill('36');
  await getField(page, 'Utterance').fill(
    "dog run\nxxx that one\num he he jumped\nmommy's car",
  );
  await getField(page, 'Utterance').fill('the babies are sleeping');
  await captureScreen(page, 'mlu-calculator');

  await pressButton(page, /^um he he jumped/);
  await captureScreen(page, 'mlu-utterance');
  await pressButton(page, 'Done');

  await getField(page, 'Age in months').fill('90');
  await pressButton(page, 'More options');
  await captureScreen(page, 'mlu-menu');
});

test('MLU samples', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Amara', 'MLU');
  await expect(getButton(page, /^Dec 31, 2026/)).toBeVisible();
  await captureScreen(page, 'client-mlu');
  await pressButton(page, /^Dec 31, 2026/);
  await expect(getField(page, 'Utterance')).toBeVisible();
  await captureScreen(page, 'mlu-sample');
});

test('%SLD chart', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Noah', 'Progress');
  await page.getByRole('img', {name: /^%SLD over samples/}).click();
  await getButton(page, 'Take one, MLU').scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-fluency');
});

test('MLU chart', async ({page}) => {
  await openApp(page);
  await openClientTab(page, 'Amara', 'Progress');
  await getVisibleText(page, /^Mean ± 1 SD/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-mlu');
});
