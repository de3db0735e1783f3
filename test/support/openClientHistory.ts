import type {TestSetup} from './openTestStore';
import {openTab, pressButton, renderApp} from './renderApp';

/** Launches the app and opens a tab of the client Maya Reyes. */
export async function openClientHistory(
  tab: 'Sessions' | 'Progress',
  setup: TestSetup,
) {
  const device = await renderApp(setup);
  await openTab('Caseload');
  await pressButton(/^Maya Reyes/);
  await openTab(tab);
  return device;
}

/** Opens the summary of Maya's session on the tests' current date. */
export async function openTodaysSummary(setup: TestSetup) {
  const device = await openClientHistory('Sessions', setup);
  await pressButton(/^Jan 11, 2027/);
  return device;
}
