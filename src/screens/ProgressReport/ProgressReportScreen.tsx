import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {progressStrings} from '@locales/progress';
import {useClient} from '@modules/clients';
import {useClientHistory} from '@modules/progress';
import type {StackScreenProps} from '@navigation/types';
import {ReportEditor} from './ReportEditor';

export function ProgressReportScreen({
  route,
}: StackScreenProps<'ProgressReport'>): ReactNode {
  const client = useClient(route.params.clientId);
  const query = useClientHistory(route.params.clientId);
  return client && query.data ? (
    <ReportEditor client={client} history={query.data} />
  ) : (
    <Screen title={progressStrings.report.title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
