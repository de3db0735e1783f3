import type {CueLevel} from '@modules/goals';
import type {TrialCounts} from '@modules/sessions';
import {getElapsedMs, type Stopwatch} from '@modules/timers';
import type {
  SessionDraft,
  SheetMember,
  SheetTarget,
  TrialResponse,
} from '../types';
import {listCurrentResponses} from './responses';

// Each function returns a new draft and keeps the identity of unchanged entities.

export const EMPTY_DRAFT: SessionDraft = {
  sheet: null,
  members: [],
  targets: [],
  responses: [],
};

function appendInOrder<Entity extends {sortIndex: number}>(
  entities: Entity[],
  additions: Omit<Entity, 'sortIndex'>[],
): Entity[] {
  const firstIndex = (entities.at(-1)?.sortIndex ?? -1) + 1;
  return [
    ...entities,
    ...additions.map(
      (addition, index) =>
        ({...addition, sortIndex: firstIndex + index}) as Entity,
    ),
  ];
}

export function addMember(
  draft: SessionDraft,
  member: Omit<SheetMember, 'sortIndex'>,
): SessionDraft {
  return {...draft, members: appendInOrder(draft.members, [member])};
}

export function addTargets(
  draft: SessionDraft,
  targets: Omit<SheetTarget, 'sortIndex'>[],
): SessionDraft {
  return {...draft, targets: appendInOrder(draft.targets, targets)};
}

export function changeMember(
  draft: SessionDraft,
  memberId: string,
  changes: Partial<SheetMember>,
): SessionDraft {
  return {
    ...draft,
    members: draft.members.map(member =>
      member.id === memberId ? {...member, ...changes} : member,
    ),
  };
}

export function changeTarget(
  draft: SessionDraft,
  targetId: string,
  changes: Partial<SheetTarget>,
): SessionDraft {
  return {
    ...draft,
    targets: draft.targets.map(target =>
      target.id === targetId ? {...target, ...changes} : target,
    ),
  };
}

export function removeTargets(
  draft: SessionDraft,
  isRemoved: (target: SheetTarget) => boolean,
): SessionDraft {
  const targets = draft.targets.filter(target => !isRemoved(target));
  const targetIds = new Set(targets.map(target => target.id));
  return {
    ...draft,
    targets,
    responses: draft.responses.filter(response =>
      targetIds.has(response.targetId),
    ),
  };
}

/** Removing the last member closes the sheet. */
export function removeMembers(
  draft: SessionDraft,
  isRemoved: (member: SheetMember) => boolean,
): SessionDraft {
  const members = draft.members.filter(member => !isRemoved(member));
  return members.length === 0
    ? EMPTY_DRAFT
    : removeTargets(
        {...draft, members},
        target => !members.some(member => member.id === target.memberId),
      );
}

export function addResponses(
  draft: SessionDraft,
  target: SheetTarget,
  additions: Pick<TrialResponse, 'id' | 'result' | 'inputMethod'>[],
): SessionDraft {
  const responses = additions.map(addition => ({
    ...addition,
    targetId: target.id,
    cueLevel: target.cueLevel,
  }));
  return {...draft, responses: appendInOrder(draft.responses, responses)};
}

function removeResponses(
  draft: SessionDraft,
  removedResponses: TrialResponse[],
): SessionDraft {
  const removedIds = new Set(removedResponses.map(response => response.id));
  return {
    ...draft,
    responses: draft.responses.filter(response => !removedIds.has(response.id)),
  };
}

export function removeLastResponse(
  draft: SessionDraft,
  target: SheetTarget,
): SessionDraft {
  return removeResponses(
    draft,
    listCurrentResponses(draft.responses, target).slice(-1),
  );
}

/** Replaces the target's responses at its current cue level. */
export function replaceCounts(
  draft: SessionDraft,
  target: SheetTarget,
  counts: TrialCounts,
  batchId: string,
): SessionDraft {
  const additions = (['incorrect', 'correct'] as const).flatMap(result =>
    Array.from({length: counts[result]}, (_, index) => ({
      id: `${batchId}-${result}-${index}`,
      result,
      inputMethod: 'typed' as const,
    })),
  );
  return addResponses(
    removeResponses(draft, listCurrentResponses(draft.responses, target)),
    target,
    additions,
  );
}

/** Gives the target's responses at `sourceLevel` the level `cueLevel`. */
export function moveResponses(
  draft: SessionDraft,
  targetId: string,
  sourceLevel: CueLevel | null,
  cueLevel: CueLevel | null,
): SessionDraft {
  const responses = draft.responses.map(response =>
    response.targetId === targetId && response.cueLevel === sourceLevel
      ? {...response, cueLevel}
      : response,
  );
  return {...draft, responses};
}

/** Responses without a level take `cueLevel`; responses at another level keep theirs. */
export function changeCueLevel(
  draft: SessionDraft,
  targetId: string,
  cueLevel: CueLevel,
): SessionDraft {
  return changeTarget(
    moveResponses(draft, targetId, null, cueLevel),
    targetId,
    {cueLevel},
  );
}

/** A correction to an earlier time also limits the times at which members joined and left. */
export function changeStopwatch(
  draft: SessionDraft,
  stopwatch: Stopwatch,
  now: number,
): SessionDraft {
  const elapsedMs = getElapsedMs(stopwatch, now);
  return {
    ...draft,
    sheet: draft.sheet && {...draft.sheet, stopwatch},
    members: draft.members.map(member => ({
      ...member,
      absentMs: Math.min(member.absentMs, elapsedMs),
      leftAtElapsedMs:
        member.leftAtElapsedMs === null
          ? null
          : Math.min(member.leftAtElapsedMs, elapsedMs),
    })),
  };
}
