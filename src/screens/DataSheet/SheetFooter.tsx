import {type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {Row} from '@components/Row';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {AddButton, NotesButton, SaveFailureBanner} from '@modules/dataSheet';
import {LongPauseNotice, type Stopwatch} from '@modules/timers';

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
  return (
    <>
      <SaveFailureBanner />
      <LongPauseNotice stopwatch={stopwatch} onResume={onToggleStopwatch} />
      <Row gap="xs">
        <AddButton />
        <NotesButton />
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
