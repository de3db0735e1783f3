import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {clientDeleted} from '@modules/clients';
import {goalDeleted} from '@modules/goals';
import {EMPTY_DRAFT, removeMembers} from './helpers/draftChanges';
import type {SessionDraft} from './types';

interface DataSheetState {
  /** What the screen shows. */
  draft: SessionDraft;
  /** What the database holds. */
  savedDraft: SessionDraft;
  hasSaveFailed: boolean;
}

const initialState: DataSheetState = {
  draft: EMPTY_DRAFT,
  savedDraft: EMPTY_DRAFT,
  hasSaveFailed: false,
};

/** Mirrors a change that a foreign key has already made in the database. */
function applyToBothDrafts(
  state: DataSheetState,
  change: (draft: SessionDraft) => SessionDraft,
): DataSheetState {
  const {draft, savedDraft, hasSaveFailed} = original(state) ?? state;
  return {draft: change(draft), savedDraft: change(savedDraft), hasSaveFailed};
}

export const dataSheetSlice = createSlice({
  name: 'dataSheet',
  initialState,
  reducers: {
    draftLoaded: (_state, {payload}: PayloadAction<SessionDraft>) => ({
      draft: payload,
      savedDraft: payload,
      hasSaveFailed: false,
    }),
    draftChanged(state, {payload}: PayloadAction<SessionDraft>) {
      state.draft = payload;
    },
    draftSaved(state, {payload}: PayloadAction<SessionDraft>) {
      state.savedDraft = payload;
      state.hasSaveFailed = false;
    },
    draftSaveFailed(state) {
      state.hasSaveFailed = true;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(clientDeleted, (state, {payload: clientId}) =>
        applyToBothDrafts(state, draft =>
          removeMembers(draft, member => member.clientId === clientId),
        ),
      )
      .addCase(goalDeleted, (state, {payload: goalId}) =>
        applyToBothDrafts(state, draft => ({
          ...draft,
          targets: draft.targets.map(target =>
            target.goalId === goalId ? {...target, goalId: null} : target,
          ),
        })),
      );
  },
});

export const {draftLoaded, draftChanged, draftSaved, draftSaveFailed} =
  dataSheetSlice.actions;
