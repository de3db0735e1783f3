import {
  createSession,
  type SessionRecord,
  type TrialTarget,
} from '@modules/sessions';
import {getElapsedMs} from '@modules/timers';
import type {SessionDraft, SheetMember} from '../types';
import {countResultsByCueLevel} from './responses';

export function getPresentSeconds(
  {absentMs, leftAtElapsedMs}: SheetMember,
  elapsedMs: number,
): number {
  return Math.max(
    0,
    Math.round(((leftAtElapsedMs ?? elapsedMs) - absentMs) / 1000),
  );
}

/** One TrialTarget per target and cue level. An untouched target gives none. */
function createTrialTargets(
  {targets, responses}: SessionDraft,
  member: SheetMember,
): TrialTarget[] {
  return targets
    .filter(target => target.memberId === member.id)
    .flatMap(({id, goalId, label}) =>
      countResultsByCueLevel(
        responses.filter(response => response.targetId === id),
      ).map(counts => ({
        goalId,
        label,
        ...counts,
      })),
    )
    .map((fields, sortIndex) => ({
      ...fields,
      id: `${member.id}-${sortIndex}`,
      sessionId: member.id,
      sortIndex,
    }));
}

/** One session per member, each with its own minutes and note. */
export function createSessionRecords(
  draft: SessionDraft,
  now: number,
): SessionRecord[] {
  const {sheet, members} = draft;
  if (sheet === null) {
    return [];
  }
  return members.map(member => ({
    session: createSession({
      id: member.id,
      clientId: member.clientId,
      date: member.joinedAt,
      durationSec: getPresentSeconds(
        member,
        getElapsedMs(sheet.stopwatch, now),
      ),
      notes: member.notes.trim(),
      groupSessionId: members.length > 1 ? sheet.id : null,
      makeUpForSessionId: member.makeUpForSessionId,
      scheduleEntryId: sheet.scheduleEntryId,
    }),
    targets: createTrialTargets(draft, member),
  }));
}
