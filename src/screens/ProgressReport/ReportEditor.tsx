import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '@components/Banner';
import {Button} from '@components/Button';
import {TextField} from '@components/fields/TextField';
import {Row} from '@components/Row';
import {Screen} from '@components/screen/Screen';
import {formatSignature} from '@helpers/formatSignature';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useAppSelector} from '@hooks/useStore';
import {useTextExport} from '@hooks/useTextExport';
import {useToday} from '@hooks/useToday';
import {commonStrings} from '@locales/common';
import {progressStrings} from '@locales/progress';
import {formatClientName, type Client} from '@modules/clients';
import {selectClientGoals} from '@modules/goals';
import {
  formatProgressReport,
  ReportPeriodFields,
  useReportPeriod,
  type ClientHistory,
} from '@modules/progress';
import {selectSettings} from '@modules/settings';
import {layoutStyles} from '@styles/layoutStyles';
import {typography} from '@styles/tokens';

const strings = progressStrings.report;

interface ReportEditorProps {
  client: Client;
  history: ClientHistory;
}

export function ReportEditor({client, history}: ReportEditorProps): ReactNode {
  const today = useToday();
  const goals = useAppSelector(state => selectClientGoals(state, client.id));
  const signature = formatSignature(useAppSelector(selectSettings));
  const {copyText, shareText} = useTextExport();
  const periodForm = useReportPeriod(client, history, today);
  const [edit, setEdit] = useState<{text: string; originalText: string}>();
  useDiscardPrompt(edit !== undefined && edit.text !== edit.originalText);

  const {period} = periodForm;
  const generatedText = period
    ? formatProgressReport({client, goals, history, period, today, signature})
    : '';
  const text = edit?.text ?? generatedText;
  const isEmpty = text.trim() === '';

  return (
    <Screen
      title={strings.title}
      subtitle={formatClientName(client)}
      layout="form"
      footer={
        <Row>
          <Button
            label={commonStrings.copy}
            icon="content-copy"
            variant="tonal"
            isDisabled={isEmpty}
            onPress={() => copyText(text)}
            style={layoutStyles.fill}
          />
          <Button
            label={commonStrings.share}
            icon="export-variant"
            isDisabled={isEmpty}
            onPress={() => shareText(text, strings.title)}
            style={layoutStyles.fill}
          />
        </Row>
      }>
      <ReportPeriodFields {...periodForm} />
      {period && edit && edit.originalText !== generatedText && (
        <Banner
          tone="warning"
          icon="calendar-edit-outline"
          title={strings.outdatedTitle}
          message={strings.outdatedMessage}
          action={{label: strings.rewrite, onPress: () => setEdit(undefined)}}
        />
      )}
      {period || edit ? (
        <TextField
          label={strings.text}
          hint={strings.textHint}
          multiline
          value={text}
          onChangeText={changedText =>
            setEdit({
              text: changedText,
              originalText: edit?.originalText ?? generatedText,
            })
          }
          inputStyle={styles.input}
        />
      ) : (
        <Banner icon="calendar-range" message={strings.invalidPeriod} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {...typography.bodySmall, minHeight: 400},
});
