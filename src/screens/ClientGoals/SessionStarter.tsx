import type {ReactNode} from 'react';
import {Badge} from '@components/Badge';
import {Banner} from '@components/Banner';
import {Button} from '@components/Button';
import {Row} from '@components/Row';
import {useToday} from '@hooks/useToday';
import {caseloadStrings} from '@locales/caseload';
import {clientStrings} from '@locales/clients';
import {
  describeClientStatus,
  listClientDueDates,
  useToggleDischarge,
  type Client,
} from '@modules/clients';
import {useStartSession} from '@modules/dataSheet';

/** The client's due dates and Start session, or Reactivate once discharged. */
export function SessionStarter({client}: {client: Client}): ReactNode {
  const startSession = useStartSession();
  const reactivate = useToggleDischarge(client);
  const dueDates = listClientDueDates(client, useToday());

  if (client.status === 'discharged') {
    return (
      <Banner
        icon="archive-outline"
        title={describeClientStatus(client)}
        message={clientStrings.detail.dischargedMessage}
        action={{label: clientStrings.detail.reactivate, onPress: reactivate}}
      />
    );
  }
  return (
    <>
      {dueDates.length > 0 && (
        <Row isWrapping>
          {dueDates.map(({field, label, isOverdue}) => (
            <Badge
              key={field}
              label={label}
              icon="calendar-clock-outline"
              tone={isOverdue ? 'error' : 'warning'}
            />
          ))}
        </Row>
      )}
      <Button
        label={caseloadStrings.startSession}
        icon="play"
        onPress={() => startSession({clientIds: [client.id]})}
      />
    </>
  );
}
