import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '@components/Button';
import {useFeedback} from '@components/feedback/FeedbackContext';
import {SaveButtons} from '@components/SaveButtons';
import {Screen} from '@components/screen/Screen';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useFormSubmit} from '@hooks/useFormSubmit';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {clientStrings} from '@locales/clients';
import {commonStrings} from '@locales/common';
import {
  applyClientForm,
  clientFormSchema,
  formatClientName,
  isNewDuplicate,
  saveClient,
  selectClients,
  toClientFormValues,
  type Client,
} from '@modules/clients';
import {useDeleteClient} from '@screens/ClientDetail/useDeleteClient';
import {DiagnosisFields} from './DiagnosisFields';
import {IdentityFields} from './IdentityFields';
import {NoteFields} from './NoteFields';
import {ServiceFields} from './ServiceFields';

const strings = clientStrings.edit;

interface ClientFormProps {
  client: Client;
  isNew: boolean;
  onDone: () => void;
  onAddAnother: (savedClient: Client) => void;
}

export function ClientForm({
  client,
  isNew,
  onDone,
  onAddAnother,
}: ClientFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const savedClients = useAppSelector(selectClients);
  const {requestConfirmation, showSnackbar} = useFeedback();
  const form = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: toClientFormValues(client),
  });
  const allowRemoval = useDiscardPrompt(form.formState.isDirty);
  const deleteClient = useDeleteClient(client, allowRemoval);

  const submit = useFormSubmit(
    form.handleSubmit,
    async (output, isAddingAnother: boolean) => {
      const editedClient = applyClientForm(client, output, Date.now());
      const name = formatClientName(editedClient);
      if (
        isNewDuplicate(editedClient, savedClients) &&
        !(await requestConfirmation({
          ...strings.duplicatePrompt,
          message: strings.duplicateMessage(name, editedClient.dob !== null),
        }))
      ) {
        return;
      }
      await dispatch(saveClient(editedClient));
      allowRemoval();
      showSnackbar({
        message: isNew ? strings.added(name) : commonStrings.saved,
      });
      if (isAddingAnother) {
        onAddAnother(editedClient);
      } else {
        onDone();
      }
    },
  );

  return (
    <Screen
      title={isNew ? strings.addTitle : strings.editTitle}
      subtitle={isNew ? strings.onlyFirstNameRequired : undefined}
      layout="form"
      footer={
        <SaveButtons
          onSave={() => submit(false)}
          onSaveAndAddAnother={isNew ? () => submit(true) : undefined}
        />
      }>
      <IdentityFields form={form} autoFocus={isNew} />
      <DiagnosisFields form={form} />
      <ServiceFields form={form} />
      <NoteFields form={form} />
      {!isNew && (
        <Button
          label={clientStrings.deletion.action}
          icon="trash-can-outline"
          variant="destructiveText"
          onPress={deleteClient}
        />
      )}
    </Screen>
  );
}
