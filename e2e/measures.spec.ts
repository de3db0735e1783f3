import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from './support/actions';
import {expect, test} from './support/test';

test('records, counts, saves and seeks a fluency sample', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'Fluency Counter');
  await pressButton(page, 'Record');
  await pressButton(page, 'Block, 0');
  await page.clock.runFor(6000);
  await pressButton(page, 'Stop recording');
  await expect(getField(page, 'Word count')).toHaveValue('32');

  await pressButton(page, 'Save');
  await pressButton(page, 'Amara Okafor');
  await expect(page.getByRole('group', {name: '%SLD: 3.1'})).toBeVisible();

  const seekBar = page.getByRole('slider', {name: 'Playback position'});
  await expect(seekBar).toHaveAttribute('aria-valuenow', '0');
  await seekBar.click();
  await expect(seekBar).not.toHaveAttribute('aria-valuenow', '0');
});

test('a reload during a recording keeps the counts and reports the lost audio', async ({
  page,
}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Tools');
  await pressButton(page, 'Fluency Counter');
  await pressButton(page, 'Block, 0');
  await pressButton(page, 'Record');
  await expect(getButton(page, 'Stop recording')).toBeVisible();

  await page.reload();
  await openTab(page, 'Tools');
  await pressButton(page, 'Fluency Counter');

  await expect(getVisibleText(page, /that audio was lost/)).toBeVisible();
  await expect(getButton(page, 'Block, 1')).toBeVisible();
});

test('enters utterances without leaving the keyboard', async ({page}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Tools');
  await pressButton(page, 'MLU Calculator');
  await getField(page, 'Utterance').click();
  await page.keyboard.type("dog run\nhe jumped\nmommy's car\n");

  await expect(page.getByRole('group', {name: 'MLU: 2.67'})).toBeVisible();
  await expect(getField(page, 'Utterance')).toBeFocused();
  await expect(getField(page, 'Utterance')).toHaveValue('');
});
