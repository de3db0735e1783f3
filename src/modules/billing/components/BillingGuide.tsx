import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Banner} from '@components/Banner';
import {Icon} from '@components/Icon';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {toCalendarDate} from '@helpers/calendarDate';
import {formatFullDate} from '@helpers/dateFormats';
import {billingStrings} from '@locales/billing';
import {commonStrings} from '@locales/common';
import type {SessionRecord} from '@modules/sessions';
import {spacing} from '@styles/tokens';
import {formatClaimLines} from '../helpers/describeCode';
import {suggestCodes} from '../helpers/suggestCodes';
import {useMinutesEditor} from '../hooks/useMinutesEditor';
import type {BillingSuggestion} from '../types';
import {MinutesFields} from './MinutesFields';
import {SuggestionView} from './SuggestionView';

const strings = billingStrings.guide;

function summarizeSuggestion(suggestion: BillingSuggestion | null): string {
  if (suggestion === null) {
    return strings.checkMinutes;
  }
  return suggestion.lines
    ? formatClaimLines(suggestion.lines)
    : strings.summaries[suggestion.basis];
}

export function BillingGuide({record}: {record: SessionRecord}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const editor = useMinutesEditor(record);
  const {date, groupSessionId} = record.session;
  const suggestion =
    editor.minutesByArea &&
    suggestCodes({
      minutesByArea: editor.minutesByArea,
      serviceDate: toCalendarDate(date),
      isGroup: groupSessionId !== null,
    });
  const summary = summarizeSuggestion(suggestion);

  return (
    <Panel isList>
      <ListRow
        title={strings.title}
        subtitle={summary}
        accessibilityLabel={`${strings.title}, ${summary}`}
        leading={<IconTile icon="receipt-text-outline" tone="success" />}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="onSurfaceVariant"
          />
        }
        touchableProps={{'aria-expanded': isExpanded}}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.body}>
          <MinutesFields editor={editor} />
          {editor.hasSaveFailed && (
            <Banner
              tone="error"
              message={commonStrings.saveFailed}
              action={{
                label: commonStrings.tryAgain,
                onPress: editor.retrySave,
              }}
            />
          )}
          {suggestion && <SuggestionView suggestion={suggestion} />}
          <AppText variant="caption" color="onSurfaceVariant">
            {strings.disclaimer(formatFullDate(date))}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, paddingBottom: spacing.lg},
});
