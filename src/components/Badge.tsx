import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '@styles/colors';
import {layoutStyles} from '@styles/layoutStyles';
import {useAppTheme} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Put it in a `Row`; in a column it stretches. */
export function Badge({label, tone = 'neutral', icon}: BadgeProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});
