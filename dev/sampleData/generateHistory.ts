import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {isFriday} from 'date-fns/isFriday';
import {parse} from 'date-fns/parse';
import {subDays} from 'date-fns/subDays';
import {clampNumber} from '@helpers/numbers';
import type {Client} from '@modules/clients';
import {CUE_LEVELS, type Goal} from '@modules/goals';
import type {ScheduleEntry} from '@modules/schedule';
import {
  createSession,
  type SessionRecord,
  type TrialTarget,
} from '@modules/sessions';
import type {Random} from './createRandom';

const JULY_INDEX = 6;
const ABSENCE_RATE = 0.07;

export interface Member {
  client: Client;
  goals: Goal[];
  notes: string[];
}

interface Meeting {
  entry: ScheduleEntry;
  date: number;
}

/** The last `meetingCount` meetings that ended before `until`, oldest first. July is a break. */
function listMeetings(
  entries: ScheduleEntry[],
  meetingCount: number,
  until: number,
): Meeting[] {
  const meetings: Meeting[] = [];
  for (
    let day = new Date(until);
    meetings.length < meetingCount;
    day = subDays(day, 1)
  ) {
    const entry = entries.find(
      ({weekdayIndex}) => weekdayIndex === day.getDay(),
    );
    if (entry && day.getMonth() !== JULY_INDEX) {
      const date = parse(entry.startTime, 'HH:mm', day);
      if (addMinutes(date, entry.durationMinutes).getTime() <= until) {
        meetings.unshift({entry, date: date.getTime()});
      }
    }
  }
  return meetings;
}

/** `progress` runs from 0 at the first meeting to 1 at the last. */
function generateTarget(
  goal: Goal,
  sessionId: string,
  progress: number,
  random: Random,
): TrialTarget {
  const finalPct = goal.status === 'met' ? 94 : 78 - goal.sortIndex * 14;
  const baselinePct = goal.baselinePct ?? 0;
  const accuracyPct =
    baselinePct +
    (finalPct - baselinePct) * progress ** 1.4 +
    (random() - 0.5) * 14;
  const trialCount = random() < 0.6 ? 20 : 10 + Math.floor(random() * 8);
  const correct = clampNumber(
    Math.round((trialCount * accuracyPct) / 100),
    0,
    trialCount,
  );
  const cueIndex =
    CUE_LEVELS.indexOf(goal.targetCueLevel ?? 'independent') +
    Math.floor((1 - progress) * 2.9);
  return {
    id: `${sessionId}-${goal.sortIndex}`,
    sessionId,
    goalId: goal.id,
    label: goal.shortLabel,
    correct,
    incorrect: trialCount - correct,
    cueLevel: CUE_LEVELS[cueIndex] ?? 'maximal',
    sortIndex: goal.sortIndex,
  };
}

export function generateHistory(
  members: Member[],
  entries: ScheduleEntry[],
  meetingCount: number,
  until: number,
  random: Random,
): SessionRecord[] {
  return listMeetings(entries, meetingCount, until).flatMap(
    ({entry, date}, meetingIndex) =>
      members.flatMap(({client, goals, notes}): SessionRecord[] => {
        const session = createSession({
          id: `session-${client.id}-${meetingIndex}`,
          clientId: client.id,
          date,
          scheduleEntryId: entry.id,
        });
        const createAttendedRecord = (
          fields: Partial<typeof session>,
        ): SessionRecord => {
          const attendedSession = {
            ...session,
            durationSec: entry.durationMinutes * 60,
            notes: notes[(meetingCount - 1 - meetingIndex) % 3] ?? '',
            ...fields,
          };
          const targets = goals
            .filter(goal => goal.metAt === null || date < goal.metAt)
            .map(goal =>
              generateTarget(
                goal,
                attendedSession.id,
                meetingIndex / (meetingCount - 1),
                random,
              ),
            );
          return {session: attendedSession, targets};
        };

        if (meetingIndex >= meetingCount - 2 || random() >= ABSENCE_RATE) {
          return [
            createAttendedRecord({
              groupSessionId:
                members.length > 1 ? `${entry.id}-${meetingIndex}` : null,
            }),
          ];
        }
        const absence: SessionRecord = {
          session: {...session, attendanceStatus: 'client_absent'},
          targets: [],
        };
        const makeUp = createAttendedRecord({
          id: `${session.id}-make-up`,
          date: addDays(date, isFriday(date) ? 3 : 1).getTime(),
          makeUpForSessionId: session.id,
          scheduleEntryId: null,
        });
        return random() < 0.5 ? [absence, makeUp] : [absence];
      }),
  );
}
