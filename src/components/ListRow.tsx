import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@styles/colors';
import {sizes, spacing} from '@styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Limits the title and the subtitle. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** Part of the pressable area: text, a badge or an icon. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  touchableProps?: Partial<TouchableProps>;
}

/** A two-line row. `children` go below the subtitle. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  leading,
  trailing,
  action,
  hasChevron,
  onPress,
  accessibilityLabel,
  touchableProps,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText
          variant="rowTitle"
          color={titleColor}
          numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
      )}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          {...touchableProps}
          onPress={onPress}
          style={[styles.content, touchableProps?.style]}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
});
