import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {LoadErrorState} from '@components/states/LoadErrorState';
import {
  formatMinutes,
  formatShortDate,
  formatTimeOfDay,
} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {useToday} from '@hooks/useToday';
import {dashboardStrings as strings} from '@locales/dashboard';
import {ClientAvatar} from '@modules/clients';
import {listUnassignedSessions} from '../repository';

export function UnassignedSessionsPanel(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const query = useDatabaseQuery(listUnassignedSessions);
  if (query.status === 'error') {
    return <LoadErrorState onRetry={query.retry} />;
  }
  if (!query.data?.length) {
    return null;
  }
  return (
    <Panel
      title={strings.unassignedTitle}
      subtitle={strings.unassignedSubtitle}
      isList>
      <RowList>
        {query.data.map(({id, date, durationSec, notes}) => (
          <ListRow
            key={id}
            title={`${formatShortDate(date, today)}, ${formatTimeOfDay(date)}`}
            subtitle={joinDetails([formatMinutes(durationSec), notes])}
            numberOfLines={1}
            leading={<ClientAvatar client={undefined} />}
            hasChevron
            onPress={() =>
              navigation.navigate('SessionSummary', {sessionId: id})
            }
          />
        ))}
      </RowList>
    </Panel>
  );
}
