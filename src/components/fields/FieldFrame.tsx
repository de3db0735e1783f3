import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '@styles/tokens';
import {AppText} from '../AppText';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  style,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="bodySmall" color="error">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6, minWidth: spacing.xxl},
});
