import {useState, type ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {sessionStrings} from '@locales/sessions';
import {
  ClientPickerSheet,
  formatClientName,
  type Client,
} from '@modules/clients';
import {isGoalActive, selectGoalsByClientId, type Goal} from '@modules/goals';
import {correctSession} from '../../thunks';
import type {SessionRecord, TargetValues} from '../../types';
import {LinkTargetsSheet} from './LinkTargetsSheet';

const strings = sessionStrings.assignment;

/** Asks for a client, then for each target's goal when the client has any. */
export function AssignClientBanner({
  record: {session, targets},
}: {
  record: SessionRecord;
}): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const goalsByClientId = useAppSelector(selectGoalsByClientId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [linking, setLinking] = useState<{client: Client; goals: Goal[]}>();
  const assignAction = useAsyncAction(
    async (client: Client, linkedTargets: TargetValues[]) => {
      await dispatch(
        correctSession(session.id, {clientId: client.id}, linkedTargets),
      );
      showSnackbar({message: strings.assigned(formatClientName(client))});
    },
  );

  function pickClient(client: Client): void {
    const goals = goalsByClientId.get(client.id)?.filter(isGoalActive) ?? [];
    if (goals.length > 0 && targets.length > 0) {
      setLinking({client, goals});
    } else {
      assignAction.run(client, targets);
    }
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="account-question-outline"
        title={strings.bannerTitle}
        message={strings.bannerMessage}
        action={{label: strings.assign, onPress: () => setIsPickerOpen(true)}}
      />
      {isPickerOpen && (
        <ClientPickerSheet
          title={strings.pickerTitle}
          onPick={pickClient}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {linking && (
        <LinkTargetsSheet
          {...linking}
          targets={targets}
          onConfirm={linkedTargets =>
            assignAction.run(linking.client, linkedTargets)
          }
          onDismiss={() => setLinking(undefined)}
        />
      )}
    </>
  );
}
