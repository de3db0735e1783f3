import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {Row} from '@components/Row';
import {useAppSelector} from '@hooks/useStore';
import {countdownStrings as strings} from '@locales/timers';
import {
  CountdownNotice,
  selectHasTimerProblem,
  useCountdown,
  useCountdownSound,
} from '@modules/timers';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';

export function FullScreenToolbar(): ReactNode {
  const navigation = useNavigation();
  const {countdown, stop} = useCountdown();
  const {hasSound, setHasSound} = useCountdownSound();
  const hasProblem = useAppSelector(selectHasTimerProblem);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  return (
    <Row style={styles.toolbar}>
      <IconButton
        icon="close"
        label={strings.exitFullScreen}
        onPress={navigation.goBack}
      />
      <View style={layoutStyles.fill} />
      {(countdown.status === 'running' || countdown.status === 'paused') && (
        <Button {...strings.stop} variant="text" isCompact onPress={stop} />
      )}
      {hasProblem && (
        <IconButton
          icon="bell-alert-outline"
          label={strings.problemTitle}
          variant="destructiveTonal"
          onPress={() => setIsNoticeOpen(true)}
        />
      )}
      <IconButton
        icon={hasSound ? 'volume-high' : 'vibrate'}
        label={hasSound ? strings.sound.turnOff : strings.sound.turnOn}
        onPress={() => setHasSound(!hasSound)}
      />
      {hasProblem && isNoticeOpen && (
        <BottomSheet
          title={strings.problemTitle}
          onDismiss={() => setIsNoticeOpen(false)}>
          <CountdownNotice />
        </BottomSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {marginHorizontal: -spacing.xs},
});
