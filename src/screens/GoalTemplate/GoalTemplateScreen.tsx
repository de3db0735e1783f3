import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {LoadingState} from '@components/states/LoadingState';
import {goalBankStrings} from '@locales/goalBank';
import {useClient} from '@modules/clients';
import {useGoalTemplates} from '@modules/goalBank';
import type {StackScreenProps} from '@navigation/types';
import {TemplateForm} from './TemplateForm';

export function GoalTemplateScreen({
  route,
}: StackScreenProps<'GoalTemplate'>): ReactNode {
  const {templateId, clientId} = route.params;
  const client = useClient(clientId);
  const template = useGoalTemplates()?.find(({id}) => id === templateId);
  return template ? (
    <TemplateForm template={template} client={client} />
  ) : (
    <Screen title={goalBankStrings.title}>
      <LoadingState />
    </Screen>
  );
}
