import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Panel} from '@components/Panel';
import {joinDetails} from '@helpers/text';
import {goalBankStrings} from '@locales/goalBank';
import {
  fillSegments,
  fillShortLabel,
  type GoalTemplate,
  type TemplateFormValues,
} from '@modules/goalBank';
import {fontFamilies, spacing} from '@styles/tokens';

interface TemplatePreviewProps {
  template: GoalTemplate;
  values: TemplateFormValues;
  firstName: string | undefined;
}

export function TemplatePreview({
  template,
  values,
  firstName,
}: TemplatePreviewProps): ReactNode {
  return (
    <Panel style={styles.panel}>
      <AppText variant="captionStrong" color="onSurfaceVariant">
        {joinDetails([
          goalBankStrings.preview,
          fillShortLabel(template, values),
        ])}
      </AppText>
      <AppText>
        {fillSegments(template.text, values, firstName).map(
          ({text, isValue}, index) =>
            isValue ? (
              <AppText key={index} color="primary" style={styles.value}>
                {text}
              </AppText>
            ) : (
              text
            ),
        )}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.xs},
  value: {fontFamily: fontFamilies.semibold},
});
