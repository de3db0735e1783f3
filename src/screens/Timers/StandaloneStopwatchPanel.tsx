import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {useConfirmation} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {stopwatchStrings as strings} from '@locales/timers';
import {ClientPickerSheet, type Client} from '@modules/clients';
import {LONG_SESSION_SEC} from '@modules/sessions';
import {
  formatDuration,
  getElapsedMs,
  isStopwatchStarted,
  SECOND_MS,
  selectTimers,
  StopwatchPanel,
  updateTimers,
} from '@modules/timers';
import {saveStopwatchSession} from '@store/saveStopwatchSession';

/** Beside an open sheet's timer, it is shown only while it holds time of its own. */
export function StandaloneStopwatchPanel({
  isSheetOpen,
}: {
  isSheetOpen: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const stopwatch = useAppSelector(
    state => selectTimers(state).standaloneStopwatch,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isStarted = isStopwatchStarted(stopwatch);

  const saveAction = useAsyncAction(async (client: Client) => {
    const elapsedMs = getElapsedMs(stopwatch, Date.now());
    if (
      elapsedMs <= LONG_SESSION_SEC * SECOND_MS ||
      (await requestConfirmation(
        strings.longSessionPrompt(formatDuration(elapsedMs, 'abbreviation')),
      ))
    ) {
      const sessionId = await dispatch(saveStopwatchSession(client.id));
      navigation.navigate('SessionSummary', {sessionId});
    }
  });

  if (isSheetOpen && !isStarted) {
    return null;
  }
  return (
    <>
      <StopwatchPanel
        title={isSheetOpen ? strings.standaloneTitle : strings.sessionTitle}
        stopwatch={stopwatch}
        onChange={standaloneStopwatch =>
          dispatch(updateTimers({standaloneStopwatch}))
        }>
        {isStarted && (
          <Button
            label={strings.saveAsSession}
            variant="tonal"
            isCompact
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </StopwatchPanel>
      {isPickerOpen && (
        <ClientPickerSheet
          title={strings.chooseClient}
          onPick={saveAction.run}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
