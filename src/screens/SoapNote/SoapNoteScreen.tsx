import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {soapStrings} from '@locales/soap';
import {useSoapSource} from '@modules/documents';
import type {StackScreenProps} from '@navigation/types';
import {SoapNoteEditor} from './SoapNoteEditor';

export function SoapNoteScreen({
  navigation,
  route,
}: StackScreenProps<'SoapNote'>): ReactNode {
  const query = useSoapSource(route.params?.sessionId);
  if (query.status !== 'ready') {
    return (
      <Screen title={soapStrings.title}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <SoapNoteEditor
      source={query.data}
      clientId={
        query.data ? query.data.record.session.clientId : route.params?.clientId
      }
      onChangeSource={params => navigation.setParams(params)}
    />
  );
}
