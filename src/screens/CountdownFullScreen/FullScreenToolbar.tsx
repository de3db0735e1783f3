import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {Row} from '@components/Row';
import {countdownStrings as strings} from '@locales/timers';
import {
  CountdownProblemButton,
  useCountdown,
  useCountdownSound,
} from '@modules/timers';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';

export function FullScreenToolbar(): ReactNode {
  const navigation = useNavigation();
  const {countdown, stop} = useCountdown();
  const {hasSound, setHasSound} = useCountdownSound();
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
      <CountdownProblemButton />
      <IconButton
        icon={hasSound ? 'volume-high' : 'vibrate'}
        label={hasSound ? strings.sound.turnOff : strings.sound.turnOn}
        onPress={() => setHasSound(!hasSound)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {marginHorizontal: -spacing.xs},
});
