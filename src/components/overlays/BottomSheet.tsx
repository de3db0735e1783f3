import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {commonStrings} from '@locales/common';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {Overlay} from './Overlay';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /** A tall sheet that does not scroll, for a virtualised list. */
  isFixed?: boolean;
  footer?: ReactNode;
}

/**
 * Open while it is mounted. Its children render in a portal, one commit after
 * the caller, so a field's text must be state of a component inside the sheet
 * (`FormTextField` is one); otherwise the cursor jumps.
 */
export function BottomSheet({
  title,
  subtitle,
  onDismiss,
  isFixed,
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  return (
    <Overlay
      placement="bottom"
      label={title}
      onDismiss={onDismiss}
      style={[
        layoutStyles.column,
        styles.sheet,
        {paddingBottom: bottom},
        isFixed && {height: height * 0.85},
      ]}>
      <Row style={styles.header}>
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={4}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon="close"
          label={commonStrings.close}
          onPress={onDismiss}
        />
      </Row>
      {isFixed ? (
        <View style={[layoutStyles.fill, styles.fixedContent]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.content, styles.footer]}>{footer}</View>
      ) : null}
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  fixedContent: {
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
  },
  footer: {gap: spacing.sm},
}));
