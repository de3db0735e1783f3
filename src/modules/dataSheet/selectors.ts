import {createSelector} from '@reduxjs/toolkit';
import {groupBy} from '@helpers/collections';
import {dataSheetStrings} from '@locales/dataSheet';
import {formatClientName, selectClientById} from '@modules/clients';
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
