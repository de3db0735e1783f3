import {StackActions, useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {useFeedback} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {clientStrings} from '@locales/clients';
import {commonStrings} from '@locales/common';
import {
  formatClientName,
  selectClientById,
  type Client,
} from '@modules/clients';
import {deleteClient} from '@store/deleteClient';
import type {RootState} from '@store/types';

const strings = clientStrings.deletion;

/** Asks, deletes the client, then closes every screen above the root tabs. */
export function useDeleteClient(
  client: Client,
  beforeClose?: () => void,
): () => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const {requestConfirmation, showSnackbar} = useFeedback();

  return useAsyncAction(async () => {
    const name = formatClientName(client);
    const isConfirmed = await requestConfirmation({
      title: strings.title(name),
      message: strings.message,
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await dispatch(deleteClient(client.id));
      showSnackbar({message: strings.deleted(name)});
    } catch (error) {
      // The rows are committed before the audio files are removed.
      if (selectClientById(store.getState(), client.id)) {
        throw error;
      }
      showSnackbar({message: strings.recordingsRemain, isError: true});
    }
    beforeClose?.();
    navigation.dispatch(StackActions.popToTop());
  }, commonStrings.deleteFailed).run;
}
