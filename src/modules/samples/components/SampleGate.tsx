import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {QueryView} from '@components/states/QueryView';
import type {Query} from '@hooks/useDatabaseQuery';
import {commonStrings} from '@locales/common';
import {sampleStrings as strings} from '@locales/samples';

interface SampleGateProps<Data> {
  title: string;
  query: Query<Data | null>;
  /** Renders its own `Screen`. */
  children: (data: Data) => ReactNode;
}

/** A whole screen for the loading, error and deleted states of `query`. */
export function SampleGate<Data>({
  title,
  query,
  children,
}: SampleGateProps<Data>): ReactNode {
  const navigation = useNavigation();
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="file-hidden"
            title={strings.missingTitle}
            message={strings.missingMessage}>
            <Button
              label={commonStrings.close}
              variant="tonal"
              onPress={navigation.goBack}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
