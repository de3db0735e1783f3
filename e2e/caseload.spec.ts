import {
  chooseOption,
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from './support/actions';
import {expect, test} from './support/test';

test.describe('with a time zone set through the DevTools protocol', () => {
  // Chromium refuses a second override while the context has its own.
  test.use({timezoneId: ''});

  test('a date of birth picked in Los Angeles is unchanged in Auckland', async ({
    page,
  }) => {
    const session = await page.context().newCDPSession(page);
    const setTimeZone = (timezoneId: string) =>
      session.send('Emulation.setTimezoneOverride', {timezoneId});
    await setTimeZone('America/Los_Angeles');
    await openApp(page, {scenario: 'empty', time: '2027-01-11T23:30:00-08:00'});
    await openTab(page, 'Caseload');
    await pressButton(page, 'Add client');
    await getField(page, 'First name').fill('Maya');
    await pressButton(page, 'Calendar, Date of birth');
    await page.getByLabel('System picker').fill('2018-03-01');
    await pressButton(page, 'Done');
    expect(await page.evaluate(() => new Date().getHours())).toBe(23);
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Start session')).toBeVisible();

    await setTimeZone('Pacific/Auckland');
    await page.reload();
    await openTab(page, 'Caseload');
    await pressButton(page, /^Maya/);
    await pressButton(page, 'More options');
    await pressButton(page, 'Profile details');

    expect(await page.evaluate(() => new Date().getHours())).toBe(20);
    await expect(getVisibleText(page, 'Mar 1, 2018 · 8;10')).toBeVisible();
  });
});

test('a new client gets a Goal Bank goal, is discharged and is deleted', async ({
  page,
}) => {
  await openApp(page, {scenario: 'empty'});
  await openTab(page, 'Caseload');
  await pressButton(page, 'Add client');
  await getField(page, 'First name').fill('Walter');
  await getField(page, 'Date of birth').pressSequentially('06151941');
  await page.getByRole('checkbox', {name: 'Aphasia'}).click();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '85 y · Aphasia')).toBeVisible();

  await pressButton(page, 'Goal Bank');
  await getField(page, 'Search goals').fill('naming aphasia');
  await pressButton(page, /^Naming in aphasia/);
  await chooseOption(page, 'pictured actions');
  await pressButton(page, 'Use');
  await getField(page, 'Baseline').fill('30');
  await pressButton(page, 'Save');
  await expect(
    getButton(page, /^Naming pictured actions.*Baseline 30%/),
  ).toBeVisible();

  await pressButton(page, 'More options');
  await pressButton(page, 'Discharge');
  await pressButton(page, 'Back');
  await chooseOption(page, 'Discharged 1');
  await pressButton(page, /^Walter/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete client');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No clients yet')).toBeVisible();
});
