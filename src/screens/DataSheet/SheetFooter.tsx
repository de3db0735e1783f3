import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {Row} from '@components/Row';
import {useAppSelector} from '@hooks/useStore';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {AddButton, NotesButton, SaveFailureBanner} from '@modules/dataSheet';
import {
  CountdownCard,
  LongPauseNotice,
  selectIsCountdownActive,
  type Stopwatch,
} from '@modules/timers';

interface SheetFooterProps {
  stopwatch: Stopwatch;
  onToggleStopwatch: () => void;
  onCorrectTime: () => void;
  onDiscard: () => void;
  onFinish: () => void;
}

/** Notices and the countdown appear here, below the cards, so that no tally button moves. */
export function SheetFooter({
  stopwatch,
  onToggleStopwatch,
  onCorrectTime,
  onDiscard,
  onFinish,
}: SheetFooterProps): ReactNode {
  const isCountdownActive = useAppSelector(selectIsCountdownActive);
  const [isCountdownRequested, setIsCountdownRequested] = useState(false);
  return (
    <>
      <SaveFailureBanner />
      <LongPauseNotice stopwatch={stopwatch} onResume={onToggleStopwatch} />
      {(isCountdownActive || isCountdownRequested) && (
        <CountdownCard onClose={() => setIsCountdownRequested(false)} />
      )}
      <Row gap="xs">
        <AddButton />
        <NotesButton />
        <IconButton
          icon="timer-sand"
          label={strings.countdown}
          variant="tonal"
          onPress={() => setIsCountdownRequested(!isCountdownRequested)}
        />
        <OverflowMenu
          title={strings.sheetMenu}
          label={strings.sheetMenu}
          actions={[
            {
              label: strings.correctTime,
              icon: 'clock-edit-outline',
              onPress: onCorrectTime,
            },
            {
              label: strings.discard,
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: onDiscard,
            },
          ]}
        />
        <Button
          label={strings.finish}
          onPress={onFinish}
          style={styles.finishButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  finishButton: {flex: 1},
});
