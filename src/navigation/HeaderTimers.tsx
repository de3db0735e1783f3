import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '@components/Row';
import {useAppSelector} from '@hooks/useStore';
import {stopwatchStrings as strings} from '@locales/timers';
import {selectOpenSheet} from '@modules/dataSheet';
import {
  CountdownPill,
  isStopwatchStarted,
  selectIsCountdownActive,
  selectTimers,
  StopwatchPill,
} from '@modules/timers';
import {spacing} from '@styles/tokens';

/** The pills of the active timers. A screen that shows them itself overrides `HeaderAccessoryContext`. */
export function HeaderTimers(): ReactNode {
  const navigation = useNavigation();
  const sheet = useAppSelector(selectOpenSheet);
  const standaloneStopwatch = useAppSelector(
    state => selectTimers(state).standaloneStopwatch,
  );
  const isCountdownActive = useAppSelector(selectIsCountdownActive);
  const hasStandalonePill =
    sheet === null && isStopwatchStarted(standaloneStopwatch);
  if (sheet === null && !hasStandalonePill && !isCountdownActive) {
    return null;
  }
  return (
    <Row gap="xs" isWrapping style={styles.pills}>
      <CountdownPill
        onOpen={() => navigation.navigate('CountdownFullScreen')}
      />
      {sheet && (
        <StopwatchPill
          stopwatch={sheet.stopwatch}
          plannedMinutes={sheet.plannedMinutes}
          icon="clipboard-text-clock-outline"
          accessibilityLabel={strings.returnToSession}
          onPress={() =>
            navigation.navigate('DataSheet', undefined, {pop: true})
          }
        />
      )}
      {hasStandalonePill && (
        <StopwatchPill
          stopwatch={standaloneStopwatch}
          icon="timer-outline"
          accessibilityLabel={strings.openTimer}
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Timers'}, {pop: true})
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: {flexShrink: 1, rowGap: spacing.xxs},
});
