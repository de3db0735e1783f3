import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {FormChoiceChips} from '@components/fields/FormChoiceChips';
import {FormTextField} from '@components/fields/FormTextField';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {Screen} from '@components/screen/Screen';
import {useTextExport} from '@hooks/useTextExport';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalBankStrings as strings} from '@locales/goalBank';
import {goalStrings} from '@locales/goals';
import {ClientPickerSheet, type Client} from '@modules/clients';
import {
  fillText,
  templateFormSchema,
  toGoalFields,
  toTemplateFormValues,
  type GoalTemplate,
  type TemplateFormOutput,
} from '@modules/goalBank';
import {CUE_LEVELS} from '@modules/goals';
import {layoutStyles} from '@styles/layoutStyles';
import {PlaceholderField} from './PlaceholderField';
import {TemplatePreview} from './TemplatePreview';

interface TemplateFormProps {
  template: GoalTemplate;
  /** When undefined, Use asks for the client. */
  client: Client | undefined;
}

export function TemplateForm({template, client}: TemplateFormProps): ReactNode {
  const navigation = useNavigation();
  const {copyText} = useTextExport();
  const [unassignedOutput, setUnassignedOutput] =
    useState<TemplateFormOutput>();
  const {control, handleSubmit, watch} = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: toTemplateFormValues(template),
  });

  function openGoalForm(owner: Client, output: TemplateFormOutput): void {
    navigation.navigate('GoalEdit', {
      clientId: owner.id,
      initialValues: toGoalFields(template, output, owner.firstName),
    });
  }

  const applyTemplate = handleSubmit(output => {
    Keyboard.dismiss();
    if (client) {
      openGoalForm(client, output);
    } else {
      setUnassignedOutput(output);
    }
  });
  const copyGoal = handleSubmit(output =>
    copyText(fillText(template.text, output, client?.firstName)),
  );

  return (
    <Screen
      title={template.title}
      layout="form"
      footer={
        <Row>
          <IconButton
            icon="content-copy"
            variant="tonal"
            isLarge
            label={strings.copyGoal}
            onPress={copyGoal}
          />
          <Button
            label={strings.use}
            onPress={applyTemplate}
            style={layoutStyles.fill}
          />
        </Row>
      }>
      <TemplatePreview
        template={template}
        values={watch()}
        firstName={client?.firstName}
      />
      <Panel>
        {template.placeholders.map(placeholder => (
          <PlaceholderField
            key={placeholder.name}
            control={control}
            placeholder={placeholder}
          />
        ))}
      </Panel>
      <Panel>
        <Row gap="md" style={styles.numbers}>
          <FormTextField
            control={control}
            name="targetPct"
            label={strings.accuracy}
            suffix="%"
            keyboardType="decimal-pad"
            selectTextOnFocus
            style={layoutStyles.fill}
          />
          <FormTextField
            control={control}
            name="requiredSessionCount"
            label={goalStrings.fields.requiredSessionCount}
            keyboardType="number-pad"
            selectTextOnFocus
            style={layoutStyles.fill}
          />
        </Row>
        <FormChoiceChips
          control={control}
          name="targetCueLevel"
          label={strings.cueLevel}
          options={CUE_LEVELS}
          getOptionLabel={cueLevel => clinicalTerms.cueLevels[cueLevel]}
        />
      </Panel>
      {unassignedOutput && (
        <ClientPickerSheet
          title={strings.pickerTitle}
          onPick={owner => openGoalForm(owner, unassignedOutput)}
          onDismiss={() => setUnassignedOutput(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  numbers: {alignItems: 'flex-start'},
});
