import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '@components/Button';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {FormChoiceChips} from '@components/fields/FormChoiceChips';
import {FormTextField} from '@components/fields/FormTextField';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {SaveButtons} from '@components/SaveButtons';
import {Screen} from '@components/screen/Screen';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useFormSubmit} from '@hooks/useFormSubmit';
import {LARGE_TEXT_WIDTH, useIsNarrow} from '@hooks/useIsNarrow';
import {useAppDispatch} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {goalStrings} from '@locales/goals';
import {formatClientName, type Client} from '@modules/clients';
import {
  GOAL_DOMAINS,
  GOAL_STATUSES,
  goalFormSchema,
  saveGoalForm,
  toGoalFormValues,
  type Goal,
} from '@modules/goals';
import {CriterionFields} from './CriterionFields';

const {fields, edit: strings} = goalStrings;

interface GoalFormProps {
  client: Client;
  /** A saved goal, or the initial values of a new one. */
  goal: Partial<Goal>;
  onDone: () => void;
  onAddAnother: () => void;
  onOpenGoalBank: (() => void) | undefined;
}

export function GoalForm({
  client,
  goal,
  onDone,
  onAddAnother,
  onOpenGoalBank,
}: GoalFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isNarrow = useIsNarrow(LARGE_TEXT_WIDTH);
  const form = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: toGoalFormValues(goal),
  });
  const {control} = form;
  const allowRemoval = useDiscardPrompt(form.formState.isDirty);
  const isNew = goal.id === undefined;

  const submit = useFormSubmit(
    form.handleSubmit,
    async (output, onSaved: () => void) => {
      await dispatch(saveGoalForm({...goal, clientId: client.id}, output));
      showSnackbar({message: isNew ? strings.added : commonStrings.saved});
      allowRemoval();
      onSaved();
    },
  );

  return (
    <Screen
      title={isNew ? strings.addTitle : strings.editTitle}
      subtitle={formatClientName(client)}
      layout="form"
      actions={
        onOpenGoalBank &&
        (isNarrow ? (
          <IconButton
            icon="bookshelf"
            variant="tonal"
            label={goalStrings.list.goalBank}
            onPress={onOpenGoalBank}
          />
        ) : (
          <Button
            label={goalStrings.list.goalBank}
            variant="surface"
            isCompact
            onPress={onOpenGoalBank}
          />
        ))
      }
      footer={
        <SaveButtons
          onSave={() => submit(onDone)}
          onSaveAndAddAnother={isNew ? () => submit(onAddAnother) : undefined}
        />
      }>
      <Panel>
        <FormTextField
          control={control}
          name="text"
          label={fields.text}
          placeholder={strings.textPlaceholder(client.firstName)}
          multiline
          numberOfLines={goal.text ? 5 : undefined}
        />
        <FormChoiceChips
          control={control}
          name="domain"
          label={fields.domain}
          options={GOAL_DOMAINS}
          getOptionLabel={domain => clinicalTerms.domains[domain]}
        />
        <FormTextField
          control={control}
          name="shortLabel"
          label={fields.shortLabel}
          placeholder={strings.shortLabelPlaceholder}
          hint={strings.shortLabelHint}
          onNext={() => form.setFocus('baselinePct')}
        />
      </Panel>
      <CriterionFields form={form} />
      <Panel>
        <FormChoiceChips
          control={control}
          name="status"
          label={fields.status}
          options={GOAL_STATUSES}
          getOptionLabel={status => clinicalTerms.goalStatuses[status]}
        />
      </Panel>
    </Screen>
  );
}
