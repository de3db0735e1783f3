import {shallowEqual} from 'react-redux';
import {useAppSelector} from '@hooks/useStore';
import {listCurrentResponses} from '../helpers/responses';
import {selectTargetResponses} from '../selectors';
import type {SheetTarget, TrialResponse} from '../types';

/** The responses at the target's current cue level. Another target's tally causes no render. */
export function useCurrentResponses(target: SheetTarget): TrialResponse[] {
  return useAppSelector(
    state =>
      listCurrentResponses(selectTargetResponses(state, target.id), target),
    shallowEqual,
  );
}
