import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon, type IconName} from '@components/Icon';
import {Row} from '@components/Row';
import {Touchable} from '@components/Touchable';
import {layoutStyles} from '@styles/layoutStyles';
import {sizes, spacing} from '@styles/tokens';

interface TargetHeadingProps {
  title: string;
  titleDetail?: string;
  subtitle: string;
  icon: IconName;
  leading?: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
}

export function TargetHeading({
  title,
  titleDetail,
  subtitle,
  icon,
  leading,
  accessibilityLabel,
  onPress,
}: TargetHeadingProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.heading}>
      {leading}
      <View style={layoutStyles.fill}>
        <AppText variant="rowTitle" numberOfLines={titleDetail ? 1 : 2}>
          {title}
          {titleDetail ? (
            <AppText
              variant="caption"
              color="onSurfaceVariant">{`  ${titleDetail}`}</AppText>
          ) : null}
        </AppText>
        <Row gap="xs">
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={layoutStyles.shrink}>
            {subtitle}
          </AppText>
          <Icon name={icon} size={16} color="onSurfaceVariant" />
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
