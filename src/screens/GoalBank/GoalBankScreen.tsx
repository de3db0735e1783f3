import {useState, type ReactNode} from 'react';
import {SearchField} from '@components/fields/SearchField';
import {Screen} from '@components/screen/Screen';
import {LoadingState} from '@components/states/LoadingState';
import {goalBankStrings as strings} from '@locales/goalBank';
import {formatClientName, useClient} from '@modules/clients';
import {
  searchTemplates,
  TemplateList,
  useGoalTemplates,
} from '@modules/goalBank';
import type {StackScreenProps} from '@navigation/types';
import {DomainList} from './DomainList';

export function GoalBankScreen({
  navigation,
  route,
}: StackScreenProps<'GoalBank'>): ReactNode {
  const client = useClient(route.params?.clientId);
  const templates = useGoalTemplates();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  return (
    <Screen
      title={strings.title}
      subtitle={client && strings.forClient(formatClientName(client))}
      layout="fixed">
      <SearchField
        label={strings.search}
        value={query}
        onChangeText={setQuery}
      />
      {!templates && <LoadingState />}
      {templates && isSearching && (
        <TemplateList
          templates={searchTemplates(templates, query)}
          client={client}
          isDomainShown
        />
      )}
      {templates && !isSearching && (
        <DomainList
          templates={templates}
          onOpen={domain =>
            navigation.navigate('GoalTemplates', {domain, clientId: client?.id})
          }
        />
      )}
    </Screen>
  );
}
