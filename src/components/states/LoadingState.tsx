import type {ReactNode} from 'react';
import {View} from 'react-native';
import {commonStrings} from '@locales/common';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {Panel} from '../Panel';

/** A still skeleton: loads are too short for a spinner to help. */
export function LoadingState(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading}>
      <Panel>
        <View style={[styles.line, styles.title]} />
        <View style={styles.line} />
        <View style={[styles.line, styles.lastLine]} />
      </Panel>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    height: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  title: {width: '45%', height: spacing.lg},
  lastLine: {width: '70%'},
}));
