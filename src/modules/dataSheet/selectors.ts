import {createSelector} from '@reduxjs/toolkit';
import {groupBy} from '@helpers/collections';
import {joinDetails} from '@helpers/text';
import {dataSheetStrings} from '@locales/dataSheet';
import {
  formatClientName,
  formatNameInGroup,
  selectClientById,
} from '@modules/clients';
import {selectGoalById} from '@modules/goals';
import type {RootState} from '@store/types';
import type {
  SessionDraft,
  Sheet,
  SheetMember,
  SheetTarget,
  TrialResponse,
} from './types';

const NO_RESPONSES: TrialResponse[] = [];
const NO_TARGETS: SheetTarget[] = [];

export function selectDraft(state: RootState): SessionDraft {
  return state.dataSheet.draft;
}

export function selectOpenSheet(state: RootState): Sheet | null {
  return selectDraft(state).sheet;
}

export function selectSheetMembers(state: RootState): SheetMember[] {
  return selectDraft(state).members;
}

export function selectSheetTrialCount(state: RootState): number {
  return selectDraft(state).responses.length;
}

export function selectHasSaveFailed(state: RootState): boolean {
  return state.dataSheet.hasSaveFailed;
}

export const selectSheetClientIds: (state: RootState) => string[] =
  createSelector(selectSheetMembers, members =>
    members.flatMap(member => member.clientId ?? []),
  );

export function selectSheetTitle(state: RootState): string {
  const members = selectSheetMembers(state);
  if (members.length > 1) {
    return dataSheetStrings.groupTitle(members.length);
  }
  const client = selectClientById(state, members[0]?.clientId);
  return client ? formatClientName(client) : dataSheetStrings.blankTitle;
}

const selectTargetsByMemberId = createSelector(
  (state: RootState) => selectDraft(state).targets,
  targets => groupBy(targets, target => target.memberId),
);

export function selectMemberTargets(
  state: RootState,
  memberId: string,
): SheetTarget[] {
  return selectTargetsByMemberId(state).get(memberId) ?? NO_TARGETS;
}

const selectResponsesByTargetId = createSelector(
  (state: RootState) => selectDraft(state).responses,
  responses => groupBy(responses, response => response.targetId),
);

/** A new array after every tally; compare it with `shallowEqual`. */
export function selectTargetResponses(
  state: RootState,
  targetId: string,
): TrialResponse[] {
  return selectResponsesByTargetId(state).get(targetId) ?? NO_RESPONSES;
}

/** "Last 80% · Target 80%", or the trials that the current cue level hides. */
export function selectTargetDetails(
  state: RootState,
  target: SheetTarget,
): string {
  const goal = selectGoalById(state, target.goalId);
  const otherLevelCount = selectTargetResponses(state, target.id).filter(
    response => response.cueLevel !== target.cueLevel,
  ).length;
  return otherLevelCount > 0
    ? dataSheetStrings.otherLevelTrials(otherLevelCount)
    : joinDetails([
        target.lastAccuracyPct !== null &&
          dataSheetStrings.lastResult(target.lastAccuracyPct),
        goal
          ? dataSheetStrings.targetPct(goal.targetPct)
          : dataSheetStrings.notLinked,
      ]);
}

export function selectMemberName(
  state: RootState,
  member: SheetMember,
): string {
  const client = selectClientById(state, member.clientId);
  const group = selectSheetClientIds(state).map(id =>
    selectClientById(state, id),
  );
  return client
    ? formatNameInGroup(client, group)
    : dataSheetStrings.unassigned;
}

export function selectMemberHasData(
  state: RootState,
  member: SheetMember,
): boolean {
  return (
    member.notes.trim() !== '' ||
    selectMemberTargets(state, member.id).some(
      target => selectTargetResponses(state, target.id).length > 0,
    )
  );
}

export function selectTargetClientId(
  state: RootState,
  target: SheetTarget | undefined,
): string | null | undefined {
  return selectSheetMembers(state).find(
    member => member.id === target?.memberId,
  )?.clientId;
}
