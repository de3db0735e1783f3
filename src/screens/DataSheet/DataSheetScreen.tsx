import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {HeaderAccessoryContext} from '@components/screen/HeaderAccessoryContext';
import {Screen} from '@components/screen/Screen';
import {joinDetails} from '@helpers/text';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useScreenAwake} from '@hooks/useScreenAwake';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {commonStrings} from '@locales/common';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {
  formatSheetStart,
  openSheet,
  selectHasSaveFailed,
  selectOpenSheet,
  selectSheetTitle,
  setSheetStopwatch,
  SheetBody,
  useSheetClosing,
} from '@modules/dataSheet';
import {
  DurationSheet,
  getElapsedMs,
  MAX_CORRECTED_MS,
  setElapsedMs,
  StopwatchPill,
  toggleStopwatch,
} from '@modules/timers';
import type {StackScreenProps} from '@navigation/types';
import {SheetFooter} from './SheetFooter';

export function DataSheetScreen({
  navigation,
  route,
}: StackScreenProps<'DataSheet'>): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday();
  const sheet = useAppSelector(selectOpenSheet);
  const title = useAppSelector(selectSheetTitle);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const [isCorrectingTime, setIsCorrectingTime] = useState(false);
  const {confirmAndFinish, confirmAndDiscard} = useSheetClosing(() =>
    setIsCorrectingTime(true),
  );
  const pendingRequest = route.params?.pendingRequest;
  useScreenAwake(useIsFocused());

  const finishAction = useAsyncAction(async () => {
    const sessionId = await confirmAndFinish();
    if (sessionId) {
      navigation.replace('SessionSummary', {sessionId});
    }
  });
  const discardAction = useAsyncAction(async () => {
    if (await confirmAndDiscard()) {
      navigation.goBack();
    }
  }, commonStrings.deleteFailed);
  const replaceAction = useAsyncAction(
    async (closeSheet: () => Promise<unknown>) => {
      if (pendingRequest && (await closeSheet())) {
        await dispatch(openSheet(pendingRequest));
      }
    },
  );

  if (sheet === null) {
    return (
      <Screen
        title={strings.blankTitle}
        backIcon="chevron-down"
        backLabel={strings.minimize}
      />
    );
  }

  const {stopwatch, plannedMinutes} = sheet;
  const togglePause = (): void => {
    dispatch(setSheetStopwatch(toggleStopwatch(stopwatch, Date.now())));
  };

  return (
    <HeaderAccessoryContext value={null}>
      <Screen
        title={title}
        subtitle={joinDetails([
          formatSheetStart(sheet, today),
          hasSaveFailed ? strings.notSaved : commonStrings.saved,
        ])}
        backIcon="chevron-down"
        backLabel={strings.minimize}
        actions={
          <StopwatchPill
            stopwatch={stopwatch}
            plannedMinutes={plannedMinutes}
            icon={stopwatch.isRunning ? 'pause' : 'play'}
            accessibilityLabel={
              stopwatch.isRunning ? strings.pauseTimer : strings.resumeTimer
            }
            onPress={togglePause}
          />
        }
        footer={
          <SheetFooter
            stopwatch={stopwatch}
            onToggleStopwatch={togglePause}
            onCorrectTime={() => setIsCorrectingTime(true)}
            onDiscard={discardAction.run}
            onFinish={finishAction.run}
          />
        }>
        <SheetBody />
      </Screen>
      {isCorrectingTime && (
        <DurationSheet
          title={strings.correctTime}
          initialMs={getElapsedMs(stopwatch, Date.now())}
          maxMs={MAX_CORRECTED_MS}
          onConfirm={elapsedMs =>
            dispatch(
              setSheetStopwatch(setElapsedMs(stopwatch, elapsedMs, Date.now())),
            )
          }
          onDismiss={() => setIsCorrectingTime(false)}
        />
      )}
      {pendingRequest && (
        <ActionSheet
          title={strings.alreadyOpen}
          subtitle={title}
          actions={[
            {label: strings.resume, icon: 'play', onPress: () => {}},
            {
              label: strings.finishAndStart,
              icon: 'check',
              onPress: () => replaceAction.run(confirmAndFinish),
            },
            {
              label: strings.discardAndStart,
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => replaceAction.run(confirmAndDiscard),
            },
          ]}
          onDismiss={() => navigation.setParams({pendingRequest: undefined})}
        />
      )}
    </HeaderAccessoryContext>
  );
}
