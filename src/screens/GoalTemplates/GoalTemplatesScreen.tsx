import {useState, type ReactNode} from 'react';
import {ChoiceChips} from '@components/fields/ChoiceChips';
import {Screen} from '@components/screen/Screen';
import {LoadingState} from '@components/states/LoadingState';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalBankStrings as strings} from '@locales/goalBank';
import {formatClientName, useClient} from '@modules/clients';
import {
  AGE_GROUPS,
  isTemplateForAgeGroup,
  TemplateList,
  useGoalTemplates,
  type AgeGroup,
} from '@modules/goalBank';
import type {StackScreenProps} from '@navigation/types';

export function GoalTemplatesScreen({
  route,
}: StackScreenProps<'GoalTemplates'>): ReactNode {
  const {domain, clientId} = route.params;
  const client = useClient(clientId);
  const [ageGroup, setAgeGroup] = useState<AgeGroup>('all');
  const templates = useGoalTemplates()?.filter(
    template =>
      template.domain === domain && isTemplateForAgeGroup(template, ageGroup),
  );
  return (
    <Screen
      title={clinicalTerms.domains[domain]}
      subtitle={
        client ? strings.forClient(formatClientName(client)) : strings.title
      }
      layout="fixed">
      <ChoiceChips
        label={strings.ageFilterLabel}
        isLabelHidden
        options={AGE_GROUPS}
        getOptionLabel={option => strings.ageFilters[option]}
        value={ageGroup}
        onChange={setAgeGroup}
      />
      {templates ? (
        <TemplateList key={ageGroup} templates={templates} client={client} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
