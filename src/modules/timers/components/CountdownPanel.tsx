import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {countdownStrings as strings} from '@locales/timers';
import {spacing} from '@styles/tokens';
import {describeCountdown} from '../helpers/describeCountdown';
import {formatDuration, HOUR_MS} from '../helpers/duration';
import {useCountdown} from '../hooks/useCountdown';
import {CountdownButtons} from './CountdownButtons';
import {CountdownDigits} from './CountdownDigits';
import {PresetChips} from './PresetChips';
import {ProgressOutline} from './ProgressOutline';

const RING_DIAMETER = 232;
const CAPTION_PROPS = {
  variant: 'bodySmall',
  color: 'onSurfaceVariant',
  maxFontSizeMultiplier: 1.25,
} as const;

export function CountdownPanel(): ReactNode {
  const navigation = useNavigation();
  const {countdown, stop} = useCountdown();
  const {status, totalMs} = countdown;
  const digitsVariant = totalMs >= HOUR_MS ? 'clockSmall' : 'clock';
  return (
    <Panel
      title={strings.title}
      trailing={
        <>
          {(status === 'running' || status === 'paused') && (
            <Button {...strings.stop} variant="text" isCompact onPress={stop} />
          )}
          <IconButton
            icon="fullscreen"
            label={strings.enterFullScreen}
            onPress={() => navigation.navigate('CountdownFullScreen')}
            style={styles.fullScreenButton}
          />
        </>
      }>
      <View style={styles.ring}>
        <ProgressOutline
          countdown={countdown}
          cornerRadius={RING_DIAMETER / 2}
          strokeWidth={17}
        />
        <AppText {...CAPTION_PROPS}>
          {formatDuration(totalMs, 'abbreviation')}
        </AppText>
        <CountdownDigits
          role="timer"
          countdown={countdown}
          variant={status === 'finished' ? 'largeTitle' : digitsVariant}
          color={status === 'finished' ? 'success' : 'onSurface'}
          maxFontSizeMultiplier={1}
        />
        <AppText {...CAPTION_PROPS}>{describeCountdown(countdown)}</AppText>
      </View>
      <PresetChips />
      <CountdownButtons />
    </Panel>
  );
}

const styles = StyleSheet.create({
  fullScreenButton: {marginRight: -spacing.md},
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
