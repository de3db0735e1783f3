import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '@components/Banner';
import {CopyShareButtons} from '@components/CopyShareButtons';
import {TextField} from '@components/fields/TextField';
import {Screen} from '@components/screen/Screen';
import {formatSignature} from '@helpers/formatSignature';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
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
  const periodForm = useReportPeriod(client, history, today);
  const [edit, setEdit] = useState<{text: string; originalText: string}>();
  const [exportedText, setExportedText] = useState<string>();
  useDiscardPrompt(
    edit !== undefined &&
      edit.text !== edit.originalText &&
      edit.text !== exportedText,
  );

  const {period} = periodForm;
  const generatedText = period
    ? formatProgressReport({client, goals, history, period, today, signature})
    : '';
  const text = edit?.text ?? generatedText;

  return (
    <Screen
      title={strings.title}
      subtitle={formatClientName(client)}
      layout="form"
      footer={
        <CopyShareButtons
          text={text}
          title={strings.title}
          mainAction="share"
          onExport={() => setExportedText(text)}
        />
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
