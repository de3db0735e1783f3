import {addDays} from 'date-fns/addDays';
import {subDays} from 'date-fns/subDays';
import {subMonths} from 'date-fns/subMonths';
import {toCalendarDate} from '@helpers/calendarDate';
import {clinicalTerms} from '@locales/clinicalTerms';
import {createClient, type Client} from '@modules/clients';
import {createGoal, type Goal} from '@modules/goals';
import type {ScheduleEntry} from '@modules/schedule';
import type {SessionRecord} from '@modules/sessions';
import {createRandom, type Random} from './createRandom';
import {generateHistory, type Member} from './generateHistory';
import type {Person} from './profiles';

const START_TIMES = [
  '08:30',
  '09:15',
  '10:00',
  '11:00',
  '13:00',
  '13:45',
  '14:30',
];
const WEEKDAY_PAIRS = [
  [1, 4],
  [2, 5],
  [3, 5],
];
const GROUPS_PER_WEEKDAY_PAIR = 4;

export interface CaseloadSize {
  groups: Person[][];
  sessionsPerClient: number;
}

export interface Caseload {
  clients: Client[];
  goals: Goal[];
  scheduleEntries: ScheduleEntry[];
  sessionRecords: SessionRecord[];
}

function generateMember(
  person: Person,
  index: number,
  now: number,
  random: Random,
): Member {
  const {
    ageMonths,
    profile,
    reviewDayOffset = 45 + Math.floor(random() * 250),
    ...fields
  } = person;
  const createdAt = subMonths(now, 12).getTime();
  const client = createClient(
    {
      id: `client-${index}`,
      dob: toCalendarDate(subDays(subMonths(now, ageMonths), 9)),
      diagnoses: [profile.diagnosis],
      setting: 'school',
      siteName: 'Cedar Elementary',
      serviceMinutes: 60,
      planReviewDate: toCalendarDate(addDays(now, reviewDayOffset)),
      dischargedAt:
        person.status === 'discharged' ? subDays(now, 5).getTime() : null,
      ...fields,
    },
    createdAt,
  );
  const goals = profile.goals.map(
    ([domain, shortLabel, behaviour, targetCueLevel], sortIndex) => {
      const isMet =
        client.status === 'discharged' || (sortIndex === 2 && index % 4 !== 0);
      const dayOffset = sortIndex === 1 && index % 4 === 1 ? 18 : 120;
      return createGoal(
        {
          id: `goal-${index}-${sortIndex}`,
          clientId: client.id,
          domain,
          shortLabel,
          text: `${client.firstName} will ${behaviour} with 80% accuracy ${clinicalTerms.cuePhrases[targetCueLevel]}.`,
          baselinePct: 20 + 5 * Math.floor(random() * 4),
          targetCueLevel,
          targetDate: toCalendarDate(addDays(now, dayOffset)),
          status: isMet ? 'met' : 'in_progress',
          metAt: isMet ? subDays(now, 5).getTime() : null,
          sortIndex,
        },
        createdAt,
      );
    },
  );
  return {client, goals, notes: profile.notes};
}

function generateScheduleEntries(
  members: Member[],
  groupIndex: number,
): ScheduleEntry[] {
  const weekdays =
    WEEKDAY_PAIRS[
      Math.floor(groupIndex / GROUPS_PER_WEEKDAY_PAIR) % WEEKDAY_PAIRS.length
    ]!;
  return weekdays.map(weekdayIndex => ({
    id: `entry-${groupIndex}-${weekdayIndex}`,
    weekdayIndex,
    startTime: START_TIMES[groupIndex % START_TIMES.length]!,
    durationMinutes: 30,
    clientIds: members.map(member => member.client.id),
  }));
}

/** The same `size` and `now` always give the same caseload. */
export function generateCaseload(
  {groups, sessionsPerClient}: CaseloadSize,
  now: number,
): Caseload {
  const random = createRandom(20270111);
  const caseload: Caseload = {
    clients: [],
    goals: [],
    scheduleEntries: [],
    sessionRecords: [],
  };
  groups.forEach((people, groupIndex) => {
    const members = people.map((person, index) =>
      generateMember(person, caseload.clients.length + index, now, random),
    );
    const entries = generateScheduleEntries(members, groupIndex);
    const isDischarged = members.every(
      member => member.client.status === 'discharged',
    );
    const until = isDischarged ? subDays(now, 6).getTime() : now;
    caseload.clients.push(...members.map(member => member.client));
    caseload.goals.push(...members.flatMap(member => member.goals));
    caseload.scheduleEntries.push(...(isDischarged ? [] : entries));
    caseload.sessionRecords.push(
      ...generateHistory(members, entries, sessionsPerClient, until, random),
    );
  });
  return caseload;
}
