import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {SaveButtons} from '@components/SaveButtons';
import {Screen} from '@components/screen/Screen';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useFormSubmit} from '@hooks/useFormSubmit';
import {useAppDispatch} from '@hooks/useStore';
import {scheduleStrings as strings} from '@locales/schedule';
import {
  formatStartTime,
  formatWeekdayList,
  getEndTime,
  OverlapNotice,
  saveScheduleForm,
  ScheduleFields,
  scheduleFormSchema,
  toScheduleFormValues,
  type ScheduleEntry,
  type ScheduleFormOutput,
} from '@modules/schedule';

interface ScheduleEntryFormProps {
  title: string;
  /** The whole week, by start time. */
  entries: ScheduleEntry[];
  editedEntry: ScheduleEntry | undefined;
  /** The day of a new entry, which starts when that day's last entry ends. */
  weekdayIndex: number | undefined;
}

export function ScheduleEntryForm({
  title,
  entries,
  editedEntry,
  weekdayIndex,
}: ScheduleEntryFormProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const lastEntry = entries
    .filter(entry => entry.weekdayIndex === weekdayIndex)
    .at(-1);
  const {control, formState, getValues, handleSubmit, reset} = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: toScheduleFormValues(
      editedEntry ?? {
        weekdayIndex,
        startTime: lastEntry && getEndTime(lastEntry),
      },
    ),
  });
  const allowRemoval = useDiscardPrompt(formState.isDirty);

  function closeForm(): void {
    allowRemoval();
    navigation.goBack();
  }

  function startNextEntry(savedValues: ScheduleFormOutput): void {
    reset({...getValues(), clientIds: [], startTime: getEndTime(savedValues)});
  }

  const submitForm = useFormSubmit(
    handleSubmit,
    async (values, onSaved: (savedValues: ScheduleFormOutput) => void) => {
      await dispatch(saveScheduleForm(values, editedEntry));
      showSnackbar({
        message: strings.saved(
          formatWeekdayList(values.weekdayIndexes),
          formatStartTime(values),
        ),
      });
      onSaved(values);
    },
  );

  return (
    <Screen
      title={title}
      subtitle={strings.subtitle}
      layout="form"
      footer={
        <SaveButtons
          onSave={() => submitForm(closeForm)}
          onSaveAndAddAnother={
            editedEntry ? undefined : () => submitForm(startNextEntry)
          }
        />
      }>
      <ScheduleFields control={control} />
      <OverlapNotice
        control={control}
        otherEntries={entries.filter(entry => entry !== editedEntry)}
      />
    </Screen>
  );
}
