import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '@styles/colors';
import {AppText} from './AppText';

interface FigureProps {
  value: string;
  caption: string;
  color?: ColorName;
  isRightAligned?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A large number above its caption, which a screen reader reads as one phrase. */
export function Figure({
  value,
  caption,
  color,
  isRightAligned,
  style,
}: FigureProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${caption}: ${value}`}
      style={[isRightAligned && styles.right, style]}>
      <AppText variant="figure" color={color} isTabular>
        {value}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  right: {alignItems: 'flex-end'},
});
