import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {IconButton} from '@components/IconButton';
import {formatClock} from '@helpers/dateFormats';
import {fluencyStrings} from '@locales/fluency';
import {useStoreValue} from '@modules/samples';
import {spacing} from '@styles/tokens';
import {
  MAX_RECORDING_MS,
  type RecordingController,
} from '../helpers/createRecordingController';
import {AudioBar} from './AudioBar';
import {LevelMeter} from './LevelMeter';

const strings = fluencyStrings.recorder;
const LIMIT_WARNING_MS = 60_000;

export function ActiveRecordingBar({
  recording,
}: {
  recording: RecordingController;
}): ReactNode {
  const elapsedMs = useStoreValue(
    recording,
    ({positionMs}) => Math.floor(positionMs / 1000) * 1000,
  );
  const remainingMs = Math.max(0, MAX_RECORDING_MS - elapsedMs);
  const isNearLimit = remainingMs <= LIMIT_WARNING_MS;
  return (
    <AudioBar>
      <IconButton
        icon="stop"
        label={strings.stop}
        variant="destructiveTonal"
        onPress={recording.stop}
      />
      <LevelMeter recording={recording} />
      <AppText
        variant="rowTitle"
        color={isNearLimit ? 'warning' : 'onSurface'}
        isTabular
        style={styles.clock}>
        {isNearLimit
          ? strings.timeLeft(formatClock(remainingMs))
          : formatClock(elapsedMs)}
      </AppText>
    </AudioBar>
  );
}

const styles = StyleSheet.create({
  clock: {paddingHorizontal: spacing.sm},
});
