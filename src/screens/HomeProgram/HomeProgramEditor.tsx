import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {CopyShareButtons} from '@components/CopyShareButtons';
import {useConfirmation} from '@components/feedback/FeedbackContext';
import {IconButton} from '@components/IconButton';
import {Screen} from '@components/screen/Screen';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useFormSubmit} from '@hooks/useFormSubmit';
import {commonStrings} from '@locales/common';
import {
  homeProgramStrings as strings,
  homeProgramText,
} from '@locales/homeProgram';
import {ClientField, formatClientName, type Client} from '@modules/clients';
import {
  DocumentEditor,
  GenerateButtons,
  HomeProgramFields,
  useHomeProgramDocument,
  useHomeProgramForm,
  type HomeProgram,
} from '@modules/documents';
import type {Goal} from '@modules/goals';

interface HomeProgramEditorProps {
  client: Client;
  goals: Goal[];
  /** Null for a new program. */
  program: HomeProgram | null;
  onChangeClient: (clientId: string) => void;
}

export function HomeProgramEditor({
  client,
  goals,
  program,
  onChangeClient,
}: HomeProgramEditorProps): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const form = useHomeProgramForm(goals, program);
  const {document, generateProgram, deleteProgram} = useHomeProgramDocument(
    client,
    goals,
    program,
  );
  const {isDirty} = form.formState;
  const allowClosing = useDiscardPrompt(isDirty || document.hasSaveFailed);

  const previewProgram = useFormSubmit(form.handleSubmit, async details => {
    if (await generateProgram(details)) {
      form.reset(form.getValues());
    }
  });
  const deleteAction = useAsyncAction(async () => {
    if (await requestConfirmation(strings.deletePrompt)) {
      await deleteProgram();
      allowClosing();
      navigation.goBack();
    }
  }, commonStrings.deleteFailed);

  async function changeClient({id}: Client): Promise<void> {
    if (!isDirty || (await requestConfirmation(commonStrings.discardPrompt))) {
      onChangeClient(id);
    }
  }

  const hasText = document.text !== null;
  const screenProps = {
    title: strings.title,
    subtitle: hasText ? formatClientName(client) : undefined,
    layout: 'form' as const,
  };

  if (document.isShown) {
    return (
      <Screen
        key="program"
        {...screenProps}
        actions={
          <IconButton
            icon="trash-can-outline"
            label={strings.deleteProgram}
            onPress={deleteAction.run}
          />
        }
        footer={
          <CopyShareButtons
            text={document.text ?? ''}
            title={homeProgramText.title(client.firstName)}
            mainAction="share"
          />
        }>
        <DocumentEditor
          document={document}
          label={strings.programField}
          editFormLabel={strings.editDetails}
          storageBadge={{
            label: strings.savedToClient,
            tone: 'success',
            icon: 'check',
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <GenerateButtons
          document={document}
          generateLabel={strings.preview}
          returnLabel={strings.backToProgram}
          onGenerate={previewProgram}
        />
      }>
      {!hasText && <ClientField clientId={client.id} onChange={changeClient} />}
      <HomeProgramFields form={form} goals={goals} />
    </Screen>
  );
}
