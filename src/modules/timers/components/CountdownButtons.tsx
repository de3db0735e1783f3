import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {Row} from '@components/Row';
import {countdownStrings as strings} from '@locales/timers';
import {canExtendCountdown} from '../helpers/countdown';
import {useCountdown} from '../hooks/useCountdown';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';

export function CountdownButtons(): ReactNode {
  const {countdown, mainAction, extend, restart} = useCountdown();
  const isNarrow = useIsNarrowWindow();
  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} isWrapping style={styles.row}>
      <IconButton
        icon="restart"
        label={strings.restart}
        variant="tonal"
        isLarge
        isDisabled={countdown.status === 'idle'}
        onPress={restart}
      />
      <Button
        {...mainAction}
        icon={isNarrow ? undefined : mainAction.icon}
        style={styles.mainButton}
      />
      <Button
        {...strings.extend}
        variant="tonal"
        isDisabled={!canExtendCountdown(countdown)}
        onPress={extend}
        style={styles.extendButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  mainButton: {flexGrow: 8},
  extendButton: {flexGrow: 1},
});
