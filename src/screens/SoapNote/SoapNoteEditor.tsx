import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {CopyShareButtons} from '@components/CopyShareButtons';
import {
  useConfirmation,
  useSnackbar,
} from '@components/feedback/FeedbackContext';
import {FormDateField} from '@components/fields/FormDateField';
import {Panel} from '@components/Panel';
import {Screen} from '@components/screen/Screen';
import {formatFullDate} from '@helpers/dateFormats';
import {formatSignature} from '@helpers/formatSignature';
import {joinDetails} from '@helpers/text';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useFormSubmit} from '@hooks/useFormSubmit';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {soapStrings as strings} from '@locales/soap';
import {ClientField, formatClientName, useClient} from '@modules/clients';
import {
  formatSoapNote,
  GenerateButtons,
  saveSoapText,
  SessionField,
  SoapSections,
  useGeneratedDocument,
  useSoapForm,
  type SoapSource,
} from '@modules/documents';
import {selectSettings} from '@modules/settings';
import {GeneratedNote} from './GeneratedNote';

interface SoapNoteEditorProps {
  /** Null for a note without a session, which is not stored. */
  source: SoapSource | null;
  clientId: string | null | undefined;
  onChangeSource: (params: {clientId: string} | {sessionId: string}) => void;
}

export function SoapNoteEditor({
  source,
  clientId,
  onChangeSource,
}: SoapNoteEditorProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const client = useClient(clientId);
  const signature = formatSignature(useAppSelector(selectSettings));
  const session = source?.record.session;
  const form = useSoapForm(source, client, signature);
  const [exportedText, setExportedText] = useState<string | null>(null);
  const note = useGeneratedDocument({
    storedText: session?.soapText ?? null,
    replacePrompt: strings.replacePrompt,
    saveText: async text => session && dispatch(saveSoapText(session.id, text)),
  });

  const isTextAtRisk = session
    ? note.hasSaveFailed
    : note.text !== exportedText;
  const hasUnsavedEdits = form.formState.isDirty || isTextAtRisk;
  useDiscardPrompt(hasUnsavedEdits);

  const generateNote = useFormSubmit(form.handleSubmit, async fields => {
    const text = formatSoapNote(fields, client, signature);
    if (text === null) {
      showSnackbar({message: strings.nothingEntered, isError: true});
    } else if (await note.confirmReplacement(text)) {
      note.showGeneratedText(text);
      form.reset(form.getValues());
    }
  });

  async function chooseSession(sessionId: string): Promise<void> {
    if (
      !hasUnsavedEdits ||
      (await requestConfirmation(commonStrings.discardPrompt))
    ) {
      onChangeSource({sessionId});
    }
  }

  const screenProps = {
    title: strings.title,
    subtitle:
      session &&
      joinDetails([
        client && formatClientName(client),
        formatFullDate(session.date),
      ]),
    layout: 'form' as const,
  };

  if (note.isShown) {
    return (
      <Screen
        key="note"
        {...screenProps}
        footer={
          <CopyShareButtons
            text={note.text ?? ''}
            title={strings.title}
            mainAction="copy"
            onExport={() => setExportedText(note.text)}
          />
        }>
        <GeneratedNote note={note} record={source?.record} />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <GenerateButtons
          document={note}
          generateLabel={strings.generate}
          returnLabel={strings.backToNote}
          onGenerate={generateNote}
        />
      }>
      {signature === '' && (
        <Banner
          icon="draw-pen"
          title={strings.unsignedTitle}
          message={strings.unsignedMessage}
          action={{
            label: strings.addName,
            onPress: () => navigation.navigate('Settings'),
          }}
        />
      )}
      {!session && (
        <Panel>
          <ClientField
            clientId={clientId}
            onChange={({id}) => onChangeSource({clientId: id})}
          />
          {client && (
            <SessionField clientId={client.id} onChange={chooseSession} />
          )}
          <FormDateField
            control={form.control}
            name="date"
            label={strings.date}
            hint={strings.noSessionHint}
            isPastOnly
          />
        </Panel>
      )}
      <SoapSections form={form} hasSession={session !== undefined} />
    </Screen>
  );
}
