import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '@hooks/useStore';
import {countdownStrings as strings} from '@locales/timers';
import {spacing} from '@styles/tokens';
import {formatDuration} from '../helpers/duration';
import {useCountdown} from '../hooks/useCountdown';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {selectTimers} from '../slice';
import {MAX_COUNTDOWN_MS, MIN_COUNTDOWN_MS} from '../types';
import {DurationSheet} from './DurationSheet';
import {PresetChip} from './PresetChip';

export function PresetChips(): ReactNode {
  const {
    countdown: {selectedMs},
    setDuration,
  } = useCountdown();
  const presetsMs = useAppSelector(state => selectTimers(state).presetsMs);
  const isNarrow = useIsNarrowWindow();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {presetsMs.map(presetMs => (
        <PresetChip
          key={presetMs}
          label={formatDuration(presetMs, 'symbol')}
          accessibilityLabel={formatDuration(presetMs, 'name')}
          isSelected={presetMs === selectedMs}
          onPress={() => setDuration(presetMs)}
        />
      ))}
      <PresetChip
        label={strings.custom}
        accessibilityLabel={strings.customTitle}
        isSelected={!presetsMs.includes(selectedMs)}
        onPress={() => setIsCustomOpen(true)}
      />
      {isCustomOpen && (
        <DurationSheet
          title={strings.customTitle}
          initialMs={selectedMs}
          minMs={MIN_COUNTDOWN_MS}
          maxMs={MAX_COUNTDOWN_MS}
          onConfirm={setDuration}
          onDismiss={() => setIsCustomOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.xs,
    marginHorizontal: -spacing.xxs,
  },
  narrowRow: {marginHorizontal: -spacing.sm},
});
