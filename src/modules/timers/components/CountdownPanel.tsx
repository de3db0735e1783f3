import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {useScreenAwake} from '@hooks/useScreenAwake';
import {useAppSelector} from '@hooks/useStore';
import {countdownStrings as strings} from '@locales/timers';
import {spacing} from '@styles/tokens';
import {describeCountdown} from '../helpers/describeCountdown';
import {formatDuration, HOUR_MS} from '../helpers/duration';
import {useCountdown} from '../hooks/useCountdown';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {selectTimers} from '../slice';
import {CountdownButtons} from './CountdownButtons';
import {CountdownDigits} from './CountdownDigits';
import {PresetChips} from './PresetChips';
import {ProgressOutline} from './ProgressOutline';

const LARGE_RING = {
  diameter: 232,
  strokeWidth: 17,
  digits: 'clock',
  longDigits: 'clockSmall',
  finished: 'largeTitle',
  caption: 'bodySmall',
  maxCaptionScale: 1.25,
} as const;
const SMALL_RING = {
  diameter: 164,
  strokeWidth: 10,
  digits: 'clockSmall',
  longDigits: 'figure',
  finished: 'title',
  caption: 'caption',
  maxCaptionScale: 1,
} as const;

export function CountdownPanel(): ReactNode {
  const navigation = useNavigation();
  const {countdown, stop} = useCountdown();
  const {status, totalMs} = countdown;
  const ring = useIsShortWindow() ? SMALL_RING : LARGE_RING;
  const digitsVariant = totalMs >= HOUR_MS ? ring.longDigits : ring.digits;
  const captionProps = {
    variant: ring.caption,
    color: 'onSurfaceVariant',
    maxFontSizeMultiplier: ring.maxCaptionScale,
  } as const;
  const hasNotificationProblem = useAppSelector(
    state => selectTimers(state).notificationProblem !== null,
  );
  // Without a punctual notification, the screen locking would delay or lose the alert.
  useScreenAwake(status === 'running' && hasNotificationProblem);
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
      <View
        style={[styles.ring, {width: ring.diameter, height: ring.diameter}]}>
        <ProgressOutline
          countdown={countdown}
          cornerRadius={ring.diameter / 2}
          strokeWidth={ring.strokeWidth}
        />
        <AppText {...captionProps}>
          {formatDuration(totalMs, 'abbreviation')}
        </AppText>
        <CountdownDigits
          role="timer"
          countdown={countdown}
          variant={status === 'finished' ? ring.finished : digitsVariant}
          color={status === 'finished' ? 'success' : 'onSurface'}
          maxFontSizeMultiplier={1}
        />
        <AppText {...captionProps}>{describeCountdown(countdown)}</AppText>
      </View>
      <PresetChips />
      <CountdownButtons />
    </Panel>
  );
}

const styles = StyleSheet.create({
  fullScreenButton: {marginRight: -spacing.md},
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
