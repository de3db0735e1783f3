import type {CueLevel} from '@modules/goals';
import type {TrialCounts} from '@modules/sessions';
import type {AppThunk} from '@store/types';
import {
  addResponses,
  changeCueLevel,
  moveResponses,
  removeLastResponse,
  replaceCounts,
} from '../helpers/draftChanges';
import type {SessionDraft, SheetTarget, TrialResponse} from '../types';
import {changeDraft} from './persistence';

/** Does nothing when the target no longer exists, as for a tap that lands after Finish. */
function changeTargetResponses(
  targetId: string,
  change: (
    draft: SessionDraft,
    target: SheetTarget,
    newId: string,
  ) => SessionDraft,
): AppThunk {
  return (dispatch, _getState, {database}) =>
    dispatch(
      changeDraft(draft => {
        const target = draft.targets.find(({id}) => id === targetId);
        return target ? change(draft, target, database.createId()) : draft;
      }),
    );
}

export function recordResponse(
  targetId: string,
  result: TrialResponse['result'],
): AppThunk {
  return changeTargetResponses(targetId, (draft, target, id) =>
    addResponses(draft, target, [{id, result, inputMethod: 'tapped'}]),
  );
}

export function undoResponse(targetId: string): AppThunk {
  return changeTargetResponses(targetId, removeLastResponse);
}

export function setTargetCounts(
  targetId: string,
  counts: TrialCounts,
): AppThunk {
  return changeTargetResponses(targetId, (draft, target, batchId) =>
    replaceCounts(draft, target, counts, batchId),
  );
}

export function setCueLevel(targetId: string, cueLevel: CueLevel): AppThunk {
  return changeDraft(draft => changeCueLevel(draft, targetId, cueLevel));
}

/** Corrects trials that were taken at the wrong level. */
export function moveToCurrentLevel(
  targetId: string,
  sourceLevel: CueLevel | null,
): AppThunk {
  return changeTargetResponses(targetId, (draft, target) =>
    moveResponses(draft, targetId, sourceLevel, target.cueLevel),
  );
}
