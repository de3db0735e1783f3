import {groupBy} from '@helpers/collections';
import type {CueLevel} from '@modules/goals';
import type {TrialCounts} from '@modules/sessions';
import type {SessionDraft, SheetTarget, TrialResponse} from '../types';

export interface CueLevelCounts extends TrialCounts {
  cueLevel: CueLevel | null;
}

/** The target's responses at its current cue level, oldest first. */
export function listCurrentResponses(
  responses: TrialResponse[],
  target: SheetTarget,
): TrialResponse[] {
  return responses.filter(
    response =>
      response.targetId === target.id && response.cueLevel === target.cueLevel,
  );
}

export function countResults(responses: TrialResponse[]): TrialCounts {
  const correct = responses.filter(
    response => response.result === 'correct',
  ).length;
  return {correct, incorrect: responses.length - correct};
}

/** One entry per cue level that has responses; the level used last comes last. */
export function countResultsByCueLevel(
  targetResponses: TrialResponse[],
): CueLevelCounts[] {
  const latestFirst = groupBy(
    [...targetResponses].reverse(),
    response => response.cueLevel,
  );
  return [...latestFirst]
    .reverse()
    .map(([cueLevel, responses]) => ({cueLevel, ...countResults(responses)}));
}

export function hasResponses(
  {responses}: SessionDraft,
  target: SheetTarget,
): boolean {
  return responses.some(response => response.targetId === target.id);
}
