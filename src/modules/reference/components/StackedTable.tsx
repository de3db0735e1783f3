import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';

/** One card per row, titled by its first cell. `rows[0]` is the header. */
export function StackedTable({rows}: {rows: string[][]}): ReactNode {
  const styles = useStyles();
  const [[, ...labels] = [], ...bodyRows] = rows;
  return (
    <View role="list" style={styles.list}>
      {bodyRows.map(([title, ...cells]) => (
        <View key={`${title} ${cells[0]}`} role="listitem" style={styles.card}>
          <AppText variant="rowTitle">{title}</AppText>
          {cells.map((cell, index) => (
            <AppText key={labels[index]} variant="bodySmall">
              <AppText variant="label" color="onSurfaceVariant">
                {`${labels[index]}: `}
              </AppText>
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {gap: spacing.sm},
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
