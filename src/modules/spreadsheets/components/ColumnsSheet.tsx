import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {SwitchRow} from '@components/fields/SwitchRow';
import {ListRow} from '@components/ListRow';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {RowList} from '@components/RowList';
import {commonStrings} from '@locales/common';
import {importStrings as strings} from '@locales/spreadsheets';
import {collapseWhitespace, listDataRows} from '../importing/cells';
import {assignField, findHeader} from '../importing/detectLayout';
import {
  IMPORT_FIELDS,
  type ImportField,
  type Sheet,
  type SheetLayout,
} from '../types';

const SAMPLE_ROW_COUNT = 50;

interface ColumnsSheetProps {
  sheet: Sheet;
  layout: SheetLayout;
  onChange: (layout: SheetLayout) => void;
  onDismiss: () => void;
}

function getFieldLabel(field: ImportField | null): string {
  return field === null ? strings.ignoredColumn : strings.fields[field];
}

export function ColumnsSheet({
  sheet,
  layout,
  onChange,
  onDismiss,
}: ColumnsSheetProps): ReactNode {
  const [editedIndex, setEditedIndex] = useState<number>();
  const sampleRows = listDataRows(sheet, layout).slice(0, SAMPLE_ROW_COUNT);
  const getTitle = (columnIndex: number): string =>
    collapseWhitespace(
      sheet.rows[layout.headerIndex]?.cells[columnIndex] ?? '',
    ) || strings.unnamedColumn(columnIndex + 1);
  const getSample = (columnIndex: number): string | undefined =>
    sampleRows.map(row => row.cells[columnIndex]).find(Boolean);

  if (editedIndex !== undefined) {
    return (
      <ActionSheet
        title={getTitle(editedIndex)}
        actions={[null, ...IMPORT_FIELDS].map(field => ({
          label: getFieldLabel(field),
          isSelected: field === layout.fields[editedIndex],
          onPress: () => onChange(assignField(layout, editedIndex, field)),
        }))}
        onDismiss={() => setEditedIndex(undefined)}
      />
    );
  }
  return (
    <BottomSheet
      title={strings.columns}
      subtitle={strings.columnsSubtitle}
      onDismiss={onDismiss}
      footer={<Button label={commonStrings.done} onPress={onDismiss} />}>
      <RowList>
        {!findHeader(sheet.rows) && (
          <SwitchRow
            title={strings.hasHeader}
            isOn={layout.headerIndex === 0}
            onChange={isOn => onChange({...layout, headerIndex: isOn ? 0 : -1})}
          />
        )}
        {layout.fields.map((field, columnIndex) => (
          <ListRow
            key={columnIndex}
            title={getTitle(columnIndex)}
            subtitle={getSample(columnIndex)}
            numberOfLines={1}
            accessibilityLabel={`${getTitle(columnIndex)}, ${getFieldLabel(field)}`}
            trailing={
              <AppText
                variant={field ? 'label' : 'bodySmall'}
                color={field ? 'primary' : 'onSurfaceVariant'}
                style={styles.field}>
                {getFieldLabel(field)}
              </AppText>
            }
            hasChevron
            onPress={() => setEditedIndex(columnIndex)}
          />
        ))}
      </RowList>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: {maxWidth: '42%', textAlign: 'right'},
});
