import {buildTimeline} from '@modules/sessions';
import {buildClient, buildSessionRecord} from '../../support/factories';

const client = buildClient();
const records = [
  new Date(2027, 0, 1, 0, 0),
  new Date(2026, 11, 31, 23, 59),
  new Date(2026, 11, 2),
].map(date => buildSessionRecord(client, [], {date: date.getTime()}));
const attendance = records.map(record => record.session);
const measure = {id: 'measure', date: new Date(2026, 11, 15).getTime()};

it('groups sessions and measures by local month, newest first', () => {
  const {items} = buildTimeline(records, attendance, [measure]);

  expect(items.map(item => item.kind)).toEqual([
    'month',
    'session',
    'month',
    'session',
    'measure',
    'session',
  ]);
});

it('totals the whole of a partly loaded month and withholds older measures', () => {
  const {items, hasOlderSessions} = buildTimeline(
    records.slice(0, 2),
    attendance,
    [measure],
  );

  expect(hasOlderSessions).toBe(true);
  expect(items.slice(2)).toMatchObject([
    {kind: 'month', totals: {attendedCount: 2, minutes: 60}},
    {kind: 'session'},
  ]);
});
