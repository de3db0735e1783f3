import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '@styles/colors';
import {layoutStyles} from '@styles/layoutStyles';
import {useAppTheme} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
}

export function Banner({
  title,
  message,
  tone = 'primary',
  icon,
  action,
}: BannerProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Row gap="md" style={styles.content}>
        {icon && <Icon name={icon} size={22} color={foreground} />}
        <View style={layoutStyles.fill}>
          {title ? (
            <AppText variant="label" color={foreground}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText variant="bodySmall">{message}</AppText> : null}
        </View>
      </Row>
      {action && <Button {...action} variant="surface" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    paddingVertical: spacing.xs,
  },
});
