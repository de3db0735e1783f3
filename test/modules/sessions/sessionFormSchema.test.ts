import {createSessionFormSchema, type Session} from '@modules/sessions';
import {buildSessionRecord, NOW} from '../../support/factories';

const target = {
  goalId: null,
  label: 'Initial /r/',
  correct: '8',
  incorrect: '2',
  cueLevel: null,
};
const values = {
  clientId: 'client',
  date: '01/11/2027',
  time: '08:30',
  minutes: '18',
  attendanceStatus: 'attended',
  makeUpForSessionId: null,
  targets: [target],
  notes: '',
};

function parseForm(changes: object, storedSession?: Session) {
  return createSessionFormSchema(storedSession, () => NOW).safeParse({
    ...values,
    ...changes,
  });
}

it('combines the date and time in the local zone', () => {
  expect(parseForm({}).data?.fields).toMatchObject({
    date: new Date(2027, 0, 11, 8, 30).getTime(),
    durationSec: 1080,
  });
});

it.each([
  [{date: '01/12/2027'}, 'date'],
  [{date: '02/30/2026'}, 'date'],
  [{date: '01/11/1027'}, 'date'],
  [{date: ''}, 'date'],
  [{time: '09:16'}, 'time'],
  [{minutes: '0'}, 'minutes'],
  [{minutes: '1441'}, 'minutes'],
  [{minutes: '7.5'}, 'minutes'],
  [{clientId: null}, 'clientId'],
  [{targets: [{...target, correct: '-1'}]}, 'targets.0.correct'],
  [{targets: [{...target, incorrect: '10000'}]}, 'targets.0.incorrect'],
  [{targets: [{...target, label: ' '}]}, 'targets.0.label'],
])('refuses %j at %s', (changes, expectedPath) => {
  expect(
    parseForm(changes).error?.issues.map(issue => issue.path.join('.')),
  ).toEqual([expectedPath]);
});

it('omits a target with both counts blank and reads one blank count as 0', () => {
  const targets = [
    {...target, label: '', correct: '', incorrect: ''},
    {...target, incorrect: ''},
  ];

  expect(parseForm({targets}).data?.targets).toMatchObject([
    {correct: 8, incorrect: 0},
  ]);
});

it('keeps the stored seconds when the time and length are unchanged', () => {
  const timing = {
    date: new Date(2027, 0, 11, 8, 30, 41).getTime(),
    durationSec: 1085,
  };
  const {session} = buildSessionRecord(null, [], timing);

  expect(parseForm({clientId: null}, session).data?.fields).toMatchObject(
    timing,
  );
});

it('ignores the hidden fields of a missed session, which may be later today', () => {
  const result = parseForm({
    attendanceStatus: 'cancelled',
    time: '14:00',
    minutes: 'x',
    makeUpForSessionId: 'other',
    targets: [{...target, correct: 'x'}],
  });

  expect(result.data).toMatchObject({
    fields: {durationSec: 0, makeUpForSessionId: null},
    targets: [],
  });
});
