import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  readClipboard,
} from './support/actions';
import {openBillingGuide, openLibrary, setAreaChecked} from './support/library';
import {expect, test} from './support/test';

test('finds a topic despite a typo and copies checked items', async ({
  page,
}) => {
  await openLibrary(page);
  await getField(page, 'Search the library').pressSequentially('bedsde check');
  await pressButton(page, 'Bedside swallow checklist');
  await page.getByRole('checkbox', {name: 'Orders checked'}).click();
  await page.getByRole('checkbox', {name: 'Chart reviewed'}).click();
  await pressButton(page, 'Copy checked items');

  await expect
    .poll(() => readClipboard(page))
    .toBe('- Chart reviewed\n- Orders checked');
});

test('loads the search library only when the Library tab opens', async ({
  page,
}) => {
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Tools');
  expect(urls.join()).not.toMatch(/createTopicSearch|TopicSections/);

  await openTab(page, 'Library');

  await expect.poll(() => urls.join()).toMatch(/createTopicSearch/);
});

test('follows 92507 to a replacement code and back', async ({page}) => {
  await openLibrary(page);
  await pressButton(page, 'Billing');
  await getField(page, 'Search codes').fill('92507');
  await pressButton(page, /^92507/);
  await pressButton(page, /^92656/);
  await expect(getVisibleText(page, '92656 + 92657 × 2')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Replaced by')).toBeVisible();
});

test('keeps typed minutes after the summary is reopened', async ({page}) => {
  await openBillingGuide(page);
  await setAreaChecked(page, 'Language', true);
  await setAreaChecked(page, 'Speech sounds', true);
  await getField(page, 'Language, minutes').fill('10');
  await getField(page, 'Speech sounds, minutes').pressSequentially('12');
  await pressButton(page, 'Back');

  await page
    .getByRole('button', {name: /^Jan \d+, 2027 · .* \d+ min/})
    .first()
    .click();

  await expect(getButton(page, 'Billing guide, 92660')).toBeVisible();
});
