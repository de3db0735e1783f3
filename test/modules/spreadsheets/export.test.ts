import fc from 'fast-check';
import Papa from 'papaparse';
import {toExportRequest, type ExportFormValues} from '@modules/spreadsheets';
import {buildCsv} from '../../../src/modules/spreadsheets/exporting/buildCsv';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../../support/factories';
import {openTestStore, type TestSetup} from '../../support/openTestStore';
import {planFile} from './planFile';

const maya = buildClient({dob: '2019-04-17'});
const eli = buildClient({firstName: 'Eli'});

async function exportCsv(
  setup: TestSetup,
  values: Partial<ExportFormValues> = {},
) {
  const {database, store} = await openTestStore(setup);
  const request = toExportRequest(
    {
      kind: 'sessions',
      scope: 'caseload',
      clientId: null,
      period: 'all',
      startDate: '',
      endDate: '',
      ...values,
    },
    NOW,
  );
  const csv = await buildCsv(database, store.getState(), request);
  await database.close();
  return csv;
}

function parseCsv(csv: string | null) {
  return Papa.parse<Record<string, string>>(csv ?? '', {
    header: true,
    skipEmptyLines: true,
  }).data;
}

it('starts with a byte-order mark and ends lines with CRLF', async () => {
  const csv = await exportCsv({clients: [maya]}, {kind: 'clients'});

  expect(csv).toMatch(/^\ufeffFirst name,[^\n]*\r\nMaya,[^\n]*\r\n$/);
});

it('writes one row per session, and no accuracy for a missed one', async () => {
  const csv = await exportCsv({
    clients: [maya],
    sessionRecords: [
      buildSessionRecord(maya, [{correct: 8, incorrect: 2}, {incorrect: 10}]),
      buildSessionRecord(maya, [], {attendanceStatus: 'client_absent'}),
    ],
  });

  expect(parseCsv(csv)).toMatchObject([
    {Date: '2027-01-11', Time: '09:15', Minutes: '30', 'Accuracy %': '40'},
    {Attendance: 'Client absent', Correct: '', 'Accuracy %': ''},
  ]);
});

it('writes one row per target that has trials', async () => {
  const goal = buildGoal(maya);
  const targets = [
    {goalId: goal.id, correct: 8, incorrect: 2, cueLevel: 'minimal' as const},
    {label: 'Untouched'},
  ];

  const csv = await exportCsv(
    {
      clients: [maya],
      goals: [goal],
      sessionRecords: [buildSessionRecord(maya, targets)],
    },
    {kind: 'trials'},
  );

  expect(parseCsv(csv)).toMatchObject([
    {'Accuracy %': '80', 'Cue level': 'Minimal cues', Goal: goal.text},
  ]);
});

it.each([
  [{}, ['Eli', 'Maya', '']],
  [{scope: 'client' as const, clientId: maya.id}, ['Maya']],
])('exports the sessions of scope %j', async (values, expectedNames) => {
  const sessionRecords = [maya, eli, null].map(client =>
    buildSessionRecord(client),
  );

  const csv = await exportCsv({clients: [maya, eli], sessionRecords}, values);

  expect(parseCsv(csv).map(row => row['First name'])).toEqual(expectedNames);
});

it.each<Partial<ExportFormValues>>([
  {period: 'lastMonth'},
  {period: 'custom', startDate: '12/01/2026', endDate: '12/31/2026'},
])('includes the whole first and last day of period $period', async values => {
  const start = new Date(2026, 11, 1).getTime();
  const end = new Date(2027, 0, 1).getTime();
  const sessionRecords = [start - 1, start, end - 1, end].map(date =>
    buildSessionRecord(maya, [], {date}),
  );

  const csv = await exportCsv({clients: [maya], sessionRecords}, values);

  expect(parseCsv(csv).map(row => row.Date)).toEqual([
    '2026-12-01',
    '2026-12-31',
  ]);
});

it.each(['=1+1', '+/s/ blends', '-ed endings', '@home', '=1\n+1'])(
  'keeps the note %j as text',
  async notes => {
    const csv = await exportCsv({
      clients: [maya],
      sessionRecords: [buildSessionRecord(maya, [], {notes})],
    });

    expect(parseCsv(csv)[0]?.Notes).toBe(`'${notes}`);
  },
);

it('returns null when there is no row', async () => {
  expect(await exportCsv({clients: [maya]})).toBeNull();
});

it('gives a client list whose import changes nothing', async () => {
  const text = fc.constantFrom(
    'Ada',
    'Mary Ann',
    'O’Hara',
    'Lund, Jr.',
    '=Zoë',
    '-A',
    '"Bo"',
    'a;b',
    'Name',
  );
  const date = fc.constantFrom(null, '2018-03-04', '2016-11-23');
  const clientFields = fc.record({
    firstName: text,
    lastInitialOrName: fc.oneof(text, fc.constant('')),
    dob: date,
    diagnoses: fc.uniqueArray(text, {maxLength: 2}),
    siteName: text,
    planReviewDate: date,
    notes: fc.constantFrom('', 'Two\r\nlines, "quoted"'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(clientFields, {minLength: 1, maxLength: 12}),
      async fieldSets => {
        const clients = fieldSets.map(buildClient);
        const csv = await exportCsv({clients}, {kind: 'clients'});

        const plan = await planFile(csv!, {savedClients: clients});

        expect(plan).toMatchObject({clients: [], conflictCount: 0});
      },
    ),
    {seed: 8, numRuns: 60},
  );
});
