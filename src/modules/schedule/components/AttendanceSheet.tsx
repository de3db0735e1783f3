import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {ListRow} from '@components/ListRow';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {Row} from '@components/Row';
import {RowList} from '@components/RowList';
import {joinDetails} from '@helpers/text';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {clinicalTerms} from '@locales/clinicalTerms';
import {scheduleStrings as strings} from '@locales/schedule';
import {ClientAvatar, formatClientName, type Client} from '@modules/clients';
import {MissedSessionSheet, useLogMissedSession} from '@modules/sessions';
import {formatEntryTitle} from '../helpers/entryLabels';
import {formatStartTime} from '../helpers/entryTimes';
import type {AgendaItem, Visit} from '../types';

interface AttendanceSheetProps {
  item: AgendaItem;
  onOpenVisit: (visit: Visit) => void;
  onDismiss: () => void;
}

/** Asks an individual's reason for missing; for a group, lists the members first. */
export function AttendanceSheet({
  item: {entry, members, pendingClients, startsAt},
  onOpenVisit,
  onDismiss,
}: AttendanceSheetProps): ReactNode {
  const isNarrow = useIsNarrow();
  const logMissedSession = useLogMissedSession();
  const [missingClients, setMissingClients] = useState(
    members.length === 1 ? pendingClients : [],
  );
  const time = formatStartTime(entry);
  // An absence can be known in advance, but a session is never dated in the future.
  const sessionFields = {
    scheduleEntryId: entry.id,
    date: Math.min(startsAt, Date.now()),
  };

  function logAbsence(client: Client): void {
    onDismiss();
    logMissedSession({
      ...sessionFields,
      clientIds: [client.id],
      attendanceStatus: 'client_absent',
    });
  }

  if (missingClients.length > 0) {
    return (
      <MissedSessionSheet
        {...sessionFields}
        clientIds={missingClients.map(client => client.id)}
        subtitle={joinDetails([formatEntryTitle(missingClients), time])}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet
      title={strings.attendance}
      subtitle={joinDetails([strings.groupSize(members.length), time])}
      onDismiss={onDismiss}>
      <RowList>
        {members.map(({client, visit}) => {
          const name = formatClientName(client);
          const rowProps = {
            title: name,
            leading: !isNarrow && <ClientAvatar client={client} size={36} />,
          };
          return visit ? (
            <ListRow
              key={client.id}
              {...rowProps}
              subtitle={
                visit.status === 'in_progress'
                  ? strings.statuses.inProgress
                  : clinicalTerms.attendanceStatuses[visit.status]
              }
              hasChevron
              onPress={() => {
                onDismiss();
                onOpenVisit(visit);
              }}
            />
          ) : (
            <ListRow
              key={client.id}
              {...rowProps}
              action={
                <Row gap="xxs">
                  <Button
                    label={strings.absent}
                    accessibilityLabel={strings.markAbsent(name)}
                    variant="tonal"
                    isCompact
                    onPress={() => logAbsence(client)}
                  />
                  <IconButton
                    icon="dots-horizontal"
                    label={strings.otherReason(name)}
                    onPress={() => setMissingClients([client])}
                  />
                </Row>
              }
            />
          );
        })}
      </RowList>
      {pendingClients.length > 1 && (
        <Button
          label={
            pendingClients.length === members.length
              ? strings.groupMissed
              : strings.restMissed
          }
          variant="subtle"
          onPress={() => setMissingClients(pendingClients)}
        />
      )}
    </BottomSheet>
  );
}
