import type {Locator, Page} from '@playwright/test';
import type {PreviewCondition} from '../../dev/previewConditions';
import {test} from './test';

/** A Monday morning, on which the sample caseload has a full schedule. */
export const DEFAULT_TIME = '2027-01-11T09:15:00-05:00';

const PHONE_INSETS = {top: 47, bottom: 34};
const SMALL_PHONE_INSETS = {top: 20, bottom: 0};

interface OpenAppOptions {
  scenario?: 'sample' | 'empty' | 'typical' | 'large';
  conditions?: PreviewCondition[];
  /** The page's clock starts here and keeps running; see `page.clock`. */
  time?: string;
}

export async function openApp(
  page: Page,
  {
    scenario = 'sample',
    conditions = [],
    time = DEFAULT_TIME,
  }: OpenAppOptions = {},
) {
  const projectName = test.info().project.name;
  const fontScale = projectName === 'large-text' ? 2 : 1;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: projectName === 'small' ? SMALL_PHONE_INSETS : PHONE_INSETS,
  });
  await page.clock.install({time});
  await page.goto(
    `/?scenario=${scenario}&conditions=${conditions.join(',')}&fontScale=${fontScale}`,
  );
}

/** Switches a simulated device condition while the app is running. */
export async function setCondition(
  page: Page,
  condition: PreviewCondition,
  isActive: boolean,
) {
  await page.evaluate(
    detail =>
      window.dispatchEvent(new CustomEvent('previewcondition', {detail})),
    {condition, isActive},
  );
}

/** Drives AppState, which react-native-web derives from the page's visibility. */
export async function setAppState(page: Page, state: 'active' | 'background') {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

/** Ignores the screens that stay mounted under the focused one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, {exact: true})
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

/** Presses a chip or an option of a single-choice group. */
export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', {name, exact: true}).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

export function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}
