import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {Row} from '@components/Row';
import {countdownStrings as strings} from '@locales/timers';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {useCountdown} from '../hooks/useCountdown';
import {CountdownDigits} from './CountdownDigits';
import {CountdownNotice} from './CountdownNotice';
import {PresetChips} from './PresetChips';
import {ProgressOutline} from './ProgressOutline';

interface CountdownCardProps {
  /** Called after the close button has stopped the countdown. */
  onClose: () => void;
}

/** The compact countdown of the data sheet. */
export function CountdownCard({onClose}: CountdownCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const {countdown, mainAction, restart, stop} = useCountdown();
  const {status} = countdown;
  return (
    <>
      <CountdownNotice />
      <View style={[styles.card, status === 'finished' && styles.finishedCard]}>
        <ProgressOutline
          countdown={countdown}
          cornerRadius={radius.panel}
          strokeWidth={3}
        />
        <Row isWrapping isSpaceBetween gap="xs">
          <View>
            <AppText variant="caption" color="onSurfaceVariant">
              {status === 'paused' ? strings.paused : strings.title}
            </AppText>
            <CountdownDigits
              role="timer"
              countdown={countdown}
              variant="figure"
              color={status === 'finished' ? 'success' : 'onSurface'}
            />
          </View>
          <Row gap="xxs" style={styles.actions}>
            {status === 'idle' && <Button {...mainAction} isCompact />}
            {status === 'finished' && (
              <IconButton
                icon="restart"
                label={strings.restart}
                onPress={restart}
              />
            )}
            {(status === 'running' || status === 'paused') && (
              <IconButton
                icon={mainAction.icon}
                label={mainAction.accessibilityLabel}
                onPress={mainAction.onPress}
              />
            )}
            {status !== 'finished' && (
              <IconButton
                icon="fullscreen"
                label={strings.enterFullScreen}
                onPress={() => navigation.navigate('CountdownFullScreen')}
              />
            )}
            <IconButton
              icon="close"
              label={strings.close}
              onPress={() => {
                stop();
                onClose();
              }}
            />
          </Row>
        </Row>
        {status === 'idle' && <PresetChips />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  finishedCard: {backgroundColor: colors.successContainer},
  actions: {marginLeft: 'auto', marginRight: -spacing.sm},
}));
