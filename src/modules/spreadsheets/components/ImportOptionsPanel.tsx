import {format} from 'date-fns/format';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ChoiceChips} from '@components/fields/ChoiceChips';
import {SwitchRow} from '@components/fields/SwitchRow';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {toLocalNoon} from '@helpers/calendarDate';
import {clinicalTerms} from '@locales/clinicalTerms';
import {importStrings as strings} from '@locales/spreadsheets';
import {CLIENT_SETTINGS} from '@modules/clients';
import {spacing} from '@styles/tokens';
import type {ImportReview} from '../hooks/useImportReview';
import type {SheetReading} from '../hooks/useSheetReading';
import {parseDate} from '../importing/parseDate';
import type {DateOrder} from '../types';

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];

interface ImportOptionsPanelProps extends PropsWithChildren {
  reading: SheetReading;
  review: ImportReview;
  onEditColumns: () => void;
}

function formatDateReading(text: string, order: DateOrder): string {
  const date = parseDate(text, {order});
  return date === null ? text : format(toLocalNoon(date), 'MMMM d');
}

/** `children` go above the columns row. */
export function ImportOptionsPanel({
  reading: {layout, ambiguousDateText, dateOrder, setDateOrder},
  review: {plan, setting, chooseSetting, shouldOverwrite, setShouldOverwrite},
  onEditColumns,
  children,
}: ImportOptionsPanelProps): ReactNode {
  return (
    <Panel isList>
      <RowList>
        {children}
        <ListRow
          title={strings.columns}
          subtitle={strings.columnsSummary(
            layout.fields.filter(Boolean).length,
            layout.fields.length,
          )}
          leading={<IconTile icon="table-column" />}
          hasChevron
          onPress={onEditColumns}
        />
        {ambiguousDateText && (
          <ChoiceChips
            label={strings.dateOrderQuestion(ambiguousDateText)}
            hint={strings.dateOrderHint}
            options={DATE_ORDERS}
            getOptionLabel={order =>
              formatDateReading(ambiguousDateText, order)
            }
            value={dateOrder}
            onChange={setDateOrder}
            style={styles.question}
          />
        )}
        {plan.conflictCount > 0 && (
          <SwitchRow
            title={strings.overwrite}
            subtitle={strings.overwriteHint(plan.conflictCount)}
            isOn={shouldOverwrite}
            onChange={setShouldOverwrite}
          />
        )}
        {plan.clients.some(planned => !planned.savedClient) && (
          <ChoiceChips
            label={strings.newClientSetting}
            options={CLIENT_SETTINGS}
            getOptionLabel={option => clinicalTerms.settings[option]}
            value={setting}
            onChange={chooseSetting}
            onClear={() => chooseSetting(null)}
            style={styles.question}
          />
        )}
      </RowList>
    </Panel>
  );
}

const styles = StyleSheet.create({
  question: {paddingVertical: spacing.md},
});
