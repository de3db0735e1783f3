import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {useConfirmation} from '@components/feedback/FeedbackContext';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {stopwatchStrings as strings} from '@locales/timers';
import {spacing} from '@styles/tokens';
import {
  getElapsedMs,
  IDLE_STOPWATCH,
  isStopwatchStarted,
  setElapsedMs,
  toggleStopwatch,
  type Stopwatch,
} from '../helpers/stopwatch';
import {MAX_CORRECTED_MS} from '../types';
import {DurationSheet} from './DurationSheet';
import {LongPauseNotice} from './LongPauseNotice';
import {StopwatchBadge} from './StopwatchBadge';
import {StopwatchDigits} from './StopwatchDigits';

interface StopwatchPanelProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  stopwatch: Stopwatch;
  plannedMinutes?: number | null;
  onChange: (stopwatch: Stopwatch) => void;
}

/** `children` are compact buttons beside "Correct time". */
export function StopwatchPanel({
  title,
  subtitle,
  stopwatch,
  plannedMinutes,
  onChange,
  children,
}: StopwatchPanelProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isStarted = isStopwatchStarted(stopwatch);
  const formatPlayLabel = isStarted ? strings.resumeTimer : strings.startTimer;

  function toggleRunning(): void {
    onChange(toggleStopwatch(stopwatch, Date.now()));
  }

  async function confirmReset(): Promise<void> {
    if (
      await requestConfirmation({...strings.resetPrompt, isDestructive: true})
    ) {
      onChange(IDLE_STOPWATCH);
    }
  }

  return (
    <Panel
      title={title}
      subtitle={subtitle}
      trailing={
        <StopwatchBadge stopwatch={stopwatch} plannedMinutes={plannedMinutes} />
      }>
      <Row isWrapping isSpaceBetween>
        <StopwatchDigits
          role="timer"
          stopwatch={stopwatch}
          variant="clockSmall"
        />
        <Row style={styles.controls}>
          <IconButton
            icon="restart"
            label={strings.resetTimer(title)}
            variant="tonal"
            isLarge
            isDisabled={!isStarted}
            onPress={confirmReset}
          />
          <IconButton
            icon={stopwatch.isRunning ? 'pause' : 'play'}
            label={
              stopwatch.isRunning
                ? strings.pauseTimer(title)
                : formatPlayLabel(title)
            }
            variant="filled"
            isLarge
            onPress={toggleRunning}
          />
        </Row>
      </Row>
      <LongPauseNotice stopwatch={stopwatch} onResume={toggleRunning} />
      {(isStarted || children) && (
        <Row isWrapping isSpaceBetween style={styles.actions}>
          <Button
            label={strings.correctTime}
            icon="pencil-outline"
            variant="text"
            isCompact
            onPress={() => setIsCorrecting(true)}
          />
          {children}
        </Row>
      )}
      {isCorrecting && (
        <DurationSheet
          title={strings.correctTime}
          initialMs={Math.min(
            getElapsedMs(stopwatch, Date.now()),
            MAX_CORRECTED_MS,
          )}
          maxMs={MAX_CORRECTED_MS}
          onConfirm={elapsedMs =>
            onChange(setElapsedMs(stopwatch, elapsedMs, Date.now()))
          }
          onDismiss={() => setIsCorrecting(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  controls: {marginLeft: 'auto'},
  actions: {rowGap: 0, marginTop: -spacing.xs, marginBottom: -spacing.sm},
});
