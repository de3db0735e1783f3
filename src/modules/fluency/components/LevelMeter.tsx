import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {fluencyStrings} from '@locales/fluency';
import {useStoreValue} from '@modules/samples';
import {useAppTheme} from '@styles/theme';
import {
  LEVEL_HISTORY_LENGTH,
  type RecordingController,
} from '../helpers/createRecordingController';

const BAR_PITCH = 6;
const BAR_WIDTH = 3;
const HEIGHT = 36;

/** One path, so that a new level costs a single element. */
export function LevelMeter({
  recording,
}: {
  recording: RecordingController;
}): ReactNode {
  const {colors} = useAppTheme();
  const levels = useStoreValue(recording, state => state.levels);
  const bars = levels.map((level, index) => {
    const length = 1 + level * (HEIGHT - 2 * BAR_WIDTH);
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
  return (
    <View
      accessible
      role="img"
      aria-label={fluencyStrings.recorder.level}
      style={styles.meter}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${LEVEL_HISTORY_LENGTH * BAR_PITCH} ${HEIGHT}`}
        preserveAspectRatio="none">
        <Path
          d={bars.join('')}
          stroke={colors.primary}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flex: 1, maxWidth: 280, marginRight: 'auto'},
});
