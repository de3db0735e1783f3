import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '@components/Button';
import {
  useConfirmation,
  useSnackbar,
} from '@components/feedback/FeedbackContext';
import {SaveButtons} from '@components/SaveButtons';
import {Screen} from '@components/screen/Screen';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useFormSubmit} from '@hooks/useFormSubmit';
import {useAppDispatch} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {
  createSessionFormSchema,
  deleteSessions,
  SessionFields,
  useSaveSessionForm,
  type SessionFormSource,
} from '@modules/sessions';

interface SessionFormProps {
  title: string;
  source: SessionFormSource;
  onSaved: (sessionId: string) => void;
  onAddAnother: (() => void) | undefined;
  onDeleted: () => void;
}

export function SessionForm({
  title,
  source: {record, defaultValues},
  onSaved,
  onAddAnother,
  onDeleted,
}: SessionFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const saveSessionForm = useSaveSessionForm(record);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createSessionFormSchema(record?.session, Date.now)),
  });
  const allowRemoval = useDiscardPrompt(form.formState.isDirty);

  const submit = useFormSubmit(
    form.handleSubmit,
    async (output, afterSave: (sessionId: string) => void) => {
      const session = await saveSessionForm(output);
      if (session) {
        allowRemoval();
        afterSave(session.id);
      }
    },
  );
  const deleteAction = useAsyncAction(async (sessionId: string) => {
    if (await requestConfirmation(strings.deletePrompt)) {
      await dispatch(deleteSessions([sessionId]));
      allowRemoval();
      onDeleted();
      showSnackbar({message: strings.deleted});
    }
  }, commonStrings.deleteFailed);

  return (
    <Screen
      title={title}
      layout="form"
      footer={
        <SaveButtons
          onSave={() => submit(onSaved)}
          onSaveAndAddAnother={onAddAnother && (() => submit(onAddAnother))}
        />
      }>
      <SessionFields form={form} storedSession={record?.session} />
      {record && (
        <Button
          label={strings.delete}
          icon="trash-can-outline"
          variant="destructiveText"
          onPress={() => deleteAction.run(record.session.id)}
        />
      )}
    </Screen>
  );
}
