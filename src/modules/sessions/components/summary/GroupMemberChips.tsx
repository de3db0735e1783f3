import type {ReactNode} from 'react';
import {Chip} from '@components/fields/Chip';
import {ChipRow} from '@components/fields/ChipRow';
import {useAppSelector} from '@hooks/useStore';
import {sessionStrings} from '@locales/sessions';
import {formatClientName, selectClientsById} from '@modules/clients';
import type {SessionRecord} from '../../types';

interface GroupMemberChipsProps {
  records: SessionRecord[];
  selectedSessionId: string;
  onSelect: (sessionId: string) => void;
}

/** Shows first names, or full names where two members share one. */
export function GroupMemberChips({
  records,
  selectedSessionId,
  onSelect,
}: GroupMemberChipsProps): ReactNode {
  const clientsById = useAppSelector(selectClientsById);
  const clients = records.map(
    ({session}) => clientsById[session.clientId ?? ''],
  );

  function getMemberName(index: number): string {
    const client = clients[index];
    if (!client) {
      return sessionStrings.unassigned;
    }
    return clients.some(
      other => other !== client && other?.firstName === client.firstName,
    )
      ? formatClientName(client)
      : client.firstName;
  }

  return (
    <ChipRow role="radiogroup" aria-label={sessionStrings.summary.members}>
      {records.map(({session}, index) => (
        <Chip
          key={session.id}
          label={getMemberName(index)}
          isSelected={session.id === selectedSessionId}
          onPress={() => onSelect(session.id)}
        />
      ))}
    </ChipRow>
  );
}
