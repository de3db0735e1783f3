import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {clientStrings} from '@locales/clients';
import {formatClientName} from '../helpers/clientName';
import {applyClientStatus} from '../helpers/clientRules';
import {saveClient} from '../thunks';
import type {Client} from '../types';

const strings = clientStrings.detail;

/** Discharges an active client, and reactivates a discharged one. */
export function useToggleDischarge(client: Client): () => Promise<void> {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  return useAsyncAction(async () => {
    const isActive = client.status === 'active';
    const status = isActive ? 'discharged' : 'active';
    await dispatch(saveClient(applyClientStatus(client, status, Date.now())));
    const formatMessage = isActive ? strings.discharged : strings.reactivated;
    showSnackbar({message: formatMessage(formatClientName(client))});
  }, strings.statusFailed).run;
}
