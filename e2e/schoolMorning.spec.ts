import {
  chooseOption,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  readClipboard,
} from './support/actions';
import {tallyResponses} from './support/dataSheetActions';
import {expect, test} from './support/test';

test('a school morning: a group, an absence, a make-up, a correction and a report', async ({
  page,
}) => {
  await openApp(page);

  await test.step('the scheduled group starts in one tap, and Eli is absent', async () => {
    await pressButton(page, /^Start, Maya/);
    await tallyResponses(page, 'Initial /r/ in words, Maya', '++++-');
    await pressButton(page, 'Switch target, Eli');
    await pressButton(page, 'Mark absent');
    await tallyResponses(page, 'Two-syllable words, Zoë', '+-');
    await page.clock.fastForward('30:00');
    await pressButton(page, 'Finish');
  });

  await test.step('each export names one child', async () => {
    await chooseOption(page, /^Zoë/);
    await pressButton(page, 'Copy');
    expect(await readClipboard(page)).toMatch(/Zoë Tran[^]*50% \(1 of 2\)/);
    expect(await readClipboard(page)).not.toMatch(/Maya|Eli/);
    await pressButton(page, 'Back');
  });

  await test.step('Eli makes the session up', async () => {
    await openTab(page, 'Caseload');
    await pressButton(page, /^Eli Lindqvist/);
    await openTab(page, 'Sessions');
    await page
      .getByRole('button', {name: /Client absent/})
      .first()
      .click();
    await pressButton(page, 'Start make-up');
    await tallyResponses(page, 'Initial /r/ in words', '+++-');
    await page.clock.fastForward('20:00');
    await pressButton(page, 'Finish');
    await expect(getVisibleText(page, /Make-up for Jan 11/)).toBeVisible();
  });

  await test.step('a count is corrected', async () => {
    await pressButton(page, 'Edit session');
    await page
      .getByRole('textbox', {name: /^Correct/})
      .first()
      .fill('9');
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, '90%')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getVisibleText(page, /Made up on Jan 11/)).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('the report shows the morning', async () => {
    await openTab(page, 'Progress');
    await pressButton(page, 'Report');
    await getField(page, 'From').fill('01/11/2027');
    await expect(getField(page, 'Report text')).toHaveValue(
      /90% \(9 of 10\)[^]*including 1 make-up[^]*Missed: 1 session/,
    );
  });
});
