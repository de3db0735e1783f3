import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {AppText} from '@components/AppText';
import {useScreenAwake} from '@hooks/useScreenAwake';
import {useAppSelector} from '@hooks/useStore';
import {
  CountdownButtons,
  CountdownDigits,
  CountdownDisk,
  describeCountdown,
  selectCountdown,
} from '@modules/timers';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {sizes, spacing} from '@styles/tokens';
import {calculateLayout} from './calculateLayout';
import {FullScreenToolbar} from './FullScreenToolbar';

/** Shown to clients, so it holds no client data and no header pill. */
export function CountdownFullScreen(): ReactNode {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const countdown = useAppSelector(selectCountdown);
  // The buttons wrap onto a second line with large text.
  const [buttonsHeight, setButtonsHeight] = useState(
    sizes.button + 2 * spacing.sm,
  );
  useScreenAwake(useIsFocused());

  const {isLandscape, diskDiameter, digitsStyle} = calculateLayout(
    frame.width - left - right - 2 * spacing.lg,
    frame.height - top - bottom - 2 * spacing.sm,
    buttonsHeight,
    countdown,
  );
  const disk = <CountdownDisk countdown={countdown} diameter={diskDiameter} />;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: top + spacing.sm,
          paddingRight: right + spacing.lg,
          paddingBottom: bottom + spacing.sm,
          paddingLeft: left + spacing.lg,
        },
      ]}>
      {isLandscape && disk}
      <View style={styles.column}>
        <FullScreenToolbar />
        <View style={styles.display}>
          {!isLandscape && disk}
          <View>
            <CountdownDigits
              role="timer"
              countdown={countdown}
              variant="clock"
              isCentered
              allowFontScaling={false}
              style={digitsStyle}
            />
            <AppText
              color="onSurfaceVariant"
              isCentered
              maxFontSizeMultiplier={1.3}>
              {describeCountdown(countdown)}
            </AppText>
          </View>
        </View>
        <View
          onLayout={event => setButtonsHeight(event.nativeEvent.layout.height)}
          style={[layoutStyles.column, styles.buttons]}>
          <CountdownButtons />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    backgroundColor: colors.background,
  },
  column: {flex: 1, alignSelf: 'stretch'},
  display: {flex: 1, alignItems: 'center', justifyContent: 'space-evenly'},
  buttons: {paddingVertical: spacing.sm},
}));
