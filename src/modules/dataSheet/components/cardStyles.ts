import {StyleSheet} from 'react-native';
import {spacing} from '@styles/tokens';

/** Compact enough for three cards on one screen. */
export const cardStyles = StyleSheet.create({
  card: {gap: 0, padding: spacing.md, paddingTop: spacing.sm},
});
