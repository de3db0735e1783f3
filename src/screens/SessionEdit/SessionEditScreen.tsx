import {useState, type ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {SessionGoneState, useSessionFormSource} from '@modules/sessions';
import type {StackScreenProps} from '@navigation/types';
import {SessionForm} from './SessionForm';

export function SessionEditScreen({
  navigation,
  route,
}: StackScreenProps<'SessionEdit'>): ReactNode {
  const {sessionId, makeUpForSessionId} = route.params;
  const query = useSessionFormSource(route.params);
  const [addedCount, setAddedCount] = useState(0);
  const newTitle = makeUpForSessionId
    ? strings.newMakeUpTitle
    : strings.newTitle;
  const title = sessionId ? strings.editTitle : newTitle;

  function closeAfterDelete(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'SessionSummary' ? 2 : 1);
  }

  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryView query={query}>{() => <SessionGoneState />}</QueryView>
      </Screen>
    );
  }
  return (
    <SessionForm
      key={addedCount}
      title={title}
      source={query.data}
      onSaved={savedSessionId =>
        sessionId
          ? navigation.goBack()
          : navigation.replace('SessionSummary', {sessionId: savedSessionId})
      }
      onAddAnother={
        sessionId || makeUpForSessionId
          ? undefined
          : () => setAddedCount(addedCount + 1)
      }
      onDeleted={closeAfterDelete}
    />
  );
}
