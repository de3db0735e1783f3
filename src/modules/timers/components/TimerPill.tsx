import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, type AppTextProps} from '@components/AppText';
import {Icon, type IconName} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import type {ColorPair} from '@styles/colors';
import {useAppTheme} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';

const MAX_FONT_SCALE = 1.3;

interface TimerPillProps {
  icon: IconName;
  colorPair: ColorPair;
  /** A state in words, shown below the digits. */
  caption?: string;
  accessibilityLabel: string;
  /** What a screen reader says after the label, in place of the digits. */
  accessibilityText: string;
  renderDigits: (textProps: AppTextProps) => ReactNode;
  onPress: () => void;
}

export function TimerPill({
  icon,
  colorPair: {foreground, background},
  caption,
  accessibilityLabel,
  accessibilityText,
  renderDigits,
  onPress,
}: TimerPillProps): ReactNode {
  const {colors} = useAppTheme();
  const textProps = {color: foreground, maxFontSizeMultiplier: MAX_FONT_SCALE};
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityValue={{text: accessibilityText}}
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.pill, {backgroundColor: colors[background]}]}>
        <Icon name={icon} size={22} color={foreground} />
        <View>
          {renderDigits({...textProps, variant: 'rowTitle'})}
          {caption ? (
            <AppText
              {...textProps}
              variant="captionStrong"
              style={styles.caption}>
              {caption}
            </AppText>
          ) : null}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pill: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: 14,
    borderRadius: radius.pill,
  },
  caption: {marginTop: -spacing.xs, marginBottom: spacing.xxs},
});
