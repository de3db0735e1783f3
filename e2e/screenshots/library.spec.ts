import type {Page} from '@playwright/test';
import aac from '../../src/assets/reference/aac.json';
import articulation from '../../src/assets/reference/articulation.json';
import dysphagia from '../../src/assets/reference/dysphagia.json';
import fluency from '../../src/assets/reference/fluency.json';
import voice from '../../src/assets/reference/voice.json';
import {
  chooseOption,
  getField,
  getVisibleText,
  pressButton,
  setCondition,
} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {
  openBillingGuide,
  openLibrary,
  setAreaChecked,
} from '../support/library';
import {expect, test} from '../support/test';

const TOPICS_BY_CATEGORY = {
  Articulation: articulation,
  Dysphagia: dysphagia,
  Voice: voice,
  AAC: aac,
  Fluency: fluency,
};

async function scrollToText(page: Page, text: string) {
  await getVisibleText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView({block: 'start'}));
}

test('library and search', async ({page}) => {
  await openLibrary(page);
  await expect(getVisibleText(page, 'IDDSI levels')).toBeAttached();
  await captureScreen(page, 'library');
  await getField(page, 'Search the library').fill('asperation');
  await expect(getVisibleText(page, 'Yale Swallow Protocol')).toBeVisible();
  await captureScreen(page, 'library-search-typo');
  await getField(page, 'Search the library').fill('stutter');
  await captureScreen(page, 'library-search');
  await getField(page, 'Search the library').fill('xylophone');
  await captureScreen(page, 'library-search-empty');
});

for (const [category, topics] of Object.entries(TOPICS_BY_CATEGORY)) {
  test(`${category} topics`, async ({page}) => {
    await openLibrary(page);
    await pressButton(page, category);
    await captureScreen(page, `library-${category.toLowerCase()}`);
    for (const {id, title} of topics) {
      await pressButton(page, title);
      await expect(getVisibleText(page, 'Sources')).toBeAttached();
      await captureScreen(page, `topic-${id}`);
      await pressButton(page, 'Back');
    }
  });
}

test('checked checklist and sources', async ({page}) => {
  await openLibrary(page);
  await pressButton(page, 'Bedside swallow checklist');
  await page.getByRole('checkbox', {name: 'Chart reviewed'}).click();
  await page.getByRole('checkbox', {name: 'Orders checked'}).click();
  await captureScreen(page, 'topic-checklist-checked');
  await scrollToText(page, 'Billing codes');
  await captureScreen(page, 'topic-sources');
});

test('billing codes', async ({page}) => {
  await openLibrary(page);
  await pressButton(page, 'Billing');
  await captureScreen(page, 'billing');
  await getField(page, 'Search codes').fill('92507');
  await captureScreen(page, 'billing-replaced');
  await pressButton(page, /^92507/);
  await captureScreen(page, 'billing-code-ended');
  await pressButton(page, /^92656/);
  await captureScreen(page, 'billing-code-timed');
  await pressButton(page, /^F80\.0/);
  await captureScreen(page, 'billing-code-diagnosis');
  for (let depth = 0; depth < 3; depth += 1) {
    await pressButton(page, 'Back');
  }
  await getField(page, 'Search codes').fill('92526');
  await captureScreen(page, 'billing-search');
  await chooseOption(page, 'Evaluation');
  await captureScreen(page, 'billing-search-empty');
});

test('billing guide', async ({page}) => {
  async function captureGuide(name: string) {
    await scrollToText(page, 'Billing guide');
    await captureScreen(page, `billing-guide-${name}`);
  }

  await openBillingGuide(page);
  await captureGuide('open');
  await setAreaChecked(page, 'Language', true);
  await setAreaChecked(page, 'Speech sounds', true);
  await getField(page, 'Language, minutes').fill('10');
  await getField(page, 'Speech sounds, minutes').fill('12');
  await captureGuide('combined');
  await getField(page, 'Speech sounds, minutes').fill('400');
  await captureGuide('invalid');
  await getField(page, 'Speech sounds, minutes').fill('2');
  await captureGuide('too-short');
  await setCondition(page, 'writesFail', true);
  await setAreaChecked(page, 'Voice', true);
  await getField(page, 'Voice, minutes').fill('8');
  await captureGuide('save-failed');
});
