import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {QueryView} from '@components/states/QueryView';
import {formatShortDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {clinicalTerms} from '@locales/clinicalTerms';
import {scheduleStrings as strings} from '@locales/schedule';
import {
  ClientAvatar,
  formatClientName,
  selectClientsById,
} from '@modules/clients';
import {listSessionsWithoutMakeUp} from '../repository';
import {MAKE_UP_DAY_COUNT, type MissedSession} from '../types';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 20;

/** Each row opens the missed session, whose summary starts or logs its make-up. */
export function PendingMakeUpsPanel(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const clientsById = useAppSelector(selectClientsById);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const query = useDatabaseQuery(
    useCallback(
      database => listSessionsWithoutMakeUp(database, today),
      [today],
    ),
  );

  function renderSession({
    id,
    clientId,
    date,
    attendanceStatus,
  }: MissedSession): ReactNode {
    const client = clientsById[clientId ?? ''];
    return (
      client && (
        <ListRow
          key={id}
          title={formatClientName(client)}
          subtitle={joinDetails([
            formatShortDate(date, today),
            clinicalTerms.attendanceStatuses[attendanceStatus],
          ])}
          leading={!isNarrow && <ClientAvatar client={client} />}
          hasChevron
          onPress={() => navigation.navigate('SessionSummary', {sessionId: id})}
        />
      )
    );
  }

  return (
    <QueryView query={query}>
      {sessions =>
        sessions.length > 0 && (
          <Panel
            title={strings.makeUpsTitle}
            subtitle={strings.makeUpsSubtitle(MAKE_UP_DAY_COUNT)}
            isList>
            <RowList>
              {sessions.slice(0, rowCount).map(renderSession)}
              {sessions.length > rowCount && (
                <Button
                  label={strings.showMore(sessions.length - rowCount)}
                  variant="text"
                  isCompact
                  onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
                />
              )}
            </RowList>
          </Panel>
        )
      }
    </QueryView>
  );
}
