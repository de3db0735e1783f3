import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {useFeedback} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {dataSheetStrings} from '@locales/dataSheet';
import type {RootState} from '@store/types';
import {selectOpenSheet} from '../selectors';
import {openSheet} from '../thunks/members';
import type {StartRequest} from '../types';

/** Opens a new data sheet. When one is already open, shows it and asks what to do. */
export function useStartSession(): (request: StartRequest) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {hideSnackbar} = useFeedback();
  const store = useStore<RootState>();

  return useAsyncAction(async (request: StartRequest) => {
    const pendingRequest = selectOpenSheet(store.getState())
      ? request
      : undefined;
    if (!pendingRequest) {
      await dispatch(openSheet(request));
    }
    // An earlier message's Undo would lie over a tally button.
    hideSnackbar();
    navigation.navigate('DataSheet', {pendingRequest}, {pop: true});
  }, dataSheetStrings.startFailed).run;
}
