import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {FormDateField} from '@components/fields/FormDateField';
import {FormTextField} from '@components/fields/FormTextField';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {SaveButtons} from '@components/SaveButtons';
import {Screen} from '@components/screen/Screen';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useFormSubmit} from '@hooks/useFormSubmit';
import {useAppDispatch} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {fluencyStrings as strings} from '@locales/fluency';
import {sampleStrings} from '@locales/samples';
import {
  applySampleForm,
  createSampleFormValues,
  DISFLUENCY_GROUPS,
  sampleFormSchema,
  updateFluencySample,
  type FluencySample,
} from '@modules/fluency';
import {CountStepper} from '@modules/samples';

export function FluencySampleForm({
  sample,
}: {
  sample: FluencySample;
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {control, handleSubmit, formState, setFocus} = useForm({
    resolver: zodResolver(sampleFormSchema),
    defaultValues: createSampleFormValues(sample),
  });
  const allowRemoval = useDiscardPrompt(formState.isDirty);
  const saveSample = useFormSubmit(handleSubmit, async output => {
    await dispatch(updateFluencySample(applySampleForm(sample, output)));
    allowRemoval();
    navigation.goBack();
  });

  return (
    <Screen
      layout="form"
      title={strings.sample.edit}
      footer={<SaveButtons onSave={saveSample} />}>
      <Panel>
        <FormDateField
          control={control}
          name="date"
          label={sampleStrings.date}
          isPastOnly
          onNext={() => setFocus('wordCount')}
        />
        <FormTextField
          control={control}
          name="wordCount"
          label={strings.wordCount}
          keyboardType="number-pad"
          onNext={() => setFocus('notes')}
        />
        <FormTextField
          control={control}
          name="notes"
          label={commonStrings.notes}
          multiline
        />
      </Panel>
      {DISFLUENCY_GROUPS.map(({title, types}) => (
        <Panel key={title} title={title} isList>
          <RowList>
            {types.map(type => (
              <Controller
                key={type}
                control={control}
                name={`counts.${type}`}
                render={({field}) => (
                  <CountStepper
                    label={strings.types[type].name}
                    count={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            ))}
          </RowList>
        </Panel>
      ))}
      <Panel>
        <FormTextField
          control={control}
          name="transcript"
          label={strings.transcript}
          multiline
        />
      </Panel>
    </Screen>
  );
}
