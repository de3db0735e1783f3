import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {createThemedStyles} from '@styles/theme';
import {spacing} from '@styles/tokens';
import {COLUMN_GAP, layOutColumns} from '../helpers/layOutColumns';
import {usePanelMetrics} from '../hooks/usePanelMetrics';
import {StackedTable} from './StackedTable';

/** Text after a colon, such as an example, goes on a second, lighter line. */
function renderRowTitle(cell: string): ReactNode {
  const [title, detail] = cell.split(': ');
  return (
    <>
      {title}
      {detail && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {`\n${detail}`}
        </AppText>
      )}
    </>
  );
}

/** A grid when the columns fit, and otherwise stacked. `rows[0]` is the header. */
export function ReferenceTable({rows}: {rows: string[][]}): ReactNode {
  const styles = useStyles();
  const {contentWidth, fontScale} = usePanelMetrics();
  const columns = layOutColumns(rows, contentWidth, fontScale);
  if (!columns) {
    return <StackedTable rows={rows} />;
  }
  const [headers = [], ...bodyRows] = rows;
  return (
    <View role="table">
      <View role="row" style={styles.header}>
        {headers.map((header, index) => (
          <AppText
            key={header}
            role="columnheader"
            variant="captionStrong"
            color="onSurfaceVariant"
            style={[styles.cell, columns[index]]}>
            {header}
          </AppText>
        ))}
      </View>
      {bodyRows.map(row => (
        <View key={row.join()} role="row" style={styles.row}>
          {row.map((cell, index) => (
            <AppText
              key={headers[index]}
              role="cell"
              variant={index === 0 ? 'label' : 'bodySmall'}
              style={[styles.cell, columns[index]]}>
              {index === 0 ? renderRowTitle(cell) : cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: COLUMN_GAP,
    paddingBottom: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  cell: {flexShrink: 1, minWidth: 0},
}));
