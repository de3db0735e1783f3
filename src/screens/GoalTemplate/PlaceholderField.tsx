import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '@components/fields/Chip';
import {FormTextField} from '@components/fields/FormTextField';
import {Row} from '@components/Row';
import {goalBankStrings} from '@locales/goalBank';
import type {
  TemplateFormOutput,
  TemplateFormValues,
  TemplatePlaceholder,
} from '@modules/goalBank';
import {spacing} from '@styles/tokens';

interface PlaceholderFieldProps {
  control: Control<TemplateFormValues, unknown, TemplateFormOutput>;
  placeholder: TemplatePlaceholder;
}

/** Free text, with one scrolling line of suggestions so that the preview stays in view. */
export function PlaceholderField({
  control,
  placeholder: {name, label, suggestions},
}: PlaceholderFieldProps): ReactNode {
  const fieldName = `placeholders.${name}` as const;
  const {field} = useController({control, name: fieldName});
  return (
    <View>
      <FormTextField
        control={control}
        name={fieldName}
        label={label}
        autoCapitalize="none"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.suggestions}>
        <Row
          role="radiogroup"
          aria-label={goalBankStrings.suggestionsFor(label)}
          style={styles.chips}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    marginHorizontal: -spacing.lg,
    marginTop: spacing.xxs,
    marginBottom: -spacing.xs,
  },
  chips: {paddingHorizontal: spacing.lg},
});
