import {groupBy} from '@helpers/collections';
import type {Client} from '@modules/clients';
import type {Goal} from '@modules/goals';
import {
  detectLayout,
  findBestSheetIndex,
} from '../../../src/modules/spreadsheets/importing/detectLayout';
import {inferDateOrders} from '../../../src/modules/spreadsheets/importing/inferDateOrders';
import {parseRows} from '../../../src/modules/spreadsheets/importing/parseRows';
import {planImport} from '../../../src/modules/spreadsheets/importing/planImport';
import {readSpreadsheetBytes} from '../../../src/modules/spreadsheets/reading/readSpreadsheet';
import type {DateOrder} from '../../../src/modules/spreadsheets/types';

interface PlanSetup {
  savedClients?: Client[];
  savedGoals?: Goal[];
  shouldOverwrite?: boolean;
  deviceOrder?: DateOrder;
}

/** Runs `content` through the import with every default, up to the preview. */
export async function planFile(
  content: string | Uint8Array,
  {
    savedClients = [],
    savedGoals = [],
    shouldOverwrite = false,
    deviceOrder = 'monthFirst',
  }: PlanSetup = {},
) {
  const result = await readSpreadsheetBytes(
    typeof content === 'string' ? new TextEncoder().encode(content) : content,
  );
  if ('refusal' in result) {
    throw new Error(result.refusal);
  }
  const sheet = result.sheets[findBestSheetIndex(result.sheets)]!;
  const layout = detectLayout(sheet);
  const {settledOrders, defaultOrder, ambiguousText} = inferDateOrders(
    sheet,
    layout,
    deviceOrder,
  );
  const parsedRows = parseRows(sheet, {
    layout,
    today: '2027-01-11',
    getDateOrder: field => settledOrders[field] ?? defaultOrder,
  });
  const plan = planImport(parsedRows, {
    savedClients,
    goalsByClientId: groupBy(savedGoals, goal => goal.clientId),
    shouldOverwrite,
  });
  return {
    ...plan,
    ambiguousText,
    plannedClients: plan.clients,
    clients: plan.clients.map(planned => planned.client),
    goals: plan.clients.flatMap(planned => planned.goals),
  };
}
