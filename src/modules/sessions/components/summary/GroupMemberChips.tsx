import type {ReactNode} from 'react';
import {Chip} from '@components/fields/Chip';
import {ChipRow} from '@components/fields/ChipRow';
import {useAppSelector} from '@hooks/useStore';
import {sessionStrings} from '@locales/sessions';
import {formatNameInGroup, selectClientsById} from '@modules/clients';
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
  const members = records.flatMap(
    ({session}) => clientsById[session.clientId ?? ''] ?? [],
  );

  function getMemberName(clientId: string | null): string {
    const client = clientsById[clientId ?? ''];
    return client
      ? formatNameInGroup(client, members)
      : sessionStrings.unassigned;
  }

  return (
    <ChipRow role="radiogroup" aria-label={sessionStrings.summary.members}>
      {records.map(({session}) => (
        <Chip
          key={session.id}
          label={getMemberName(session.clientId)}
          isSelected={session.id === selectedSessionId}
          onPress={() => onSelect(session.id)}
        />
      ))}
    </ChipRow>
  );
}
