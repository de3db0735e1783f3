import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '@components/Badge';
import {IconButton} from '@components/IconButton';
import {ListRow} from '@components/ListRow';
import {Row} from '@components/Row';
import type {CalendarDate} from '@helpers/calendarDate';
import {caseloadStrings} from '@locales/caseload';
import {ClientAvatar, describeClient, formatClientName} from '@modules/clients';
import {spacing} from '@styles/tokens';
import type {CaseloadEntry} from '../helpers/caseloadEntries';
import {listCaseloadBadges} from '../helpers/listCaseloadBadges';
import type {CaseloadSortOrder} from '../types';

interface CaseloadRowProps {
  entry: CaseloadEntry;
  sortOrder: CaseloadSortOrder;
  today: CalendarDate;
  /** Drops the avatar, to leave the width to the text. */
  isNarrow: boolean;
  onOpen: (clientId: string) => void;
  onStartSession: (clientId: string) => void;
}

export const CaseloadRow = memo(function CaseloadRowContent({
  entry,
  sortOrder,
  today,
  isNarrow,
  onOpen,
  onStartSession,
}: CaseloadRowProps): ReactNode {
  const {client} = entry;
  const name = formatClientName(client);
  const description = describeClient(client, today);
  const badges = listCaseloadBadges(entry, sortOrder, today);
  return (
    <ListRow
      title={name}
      subtitle={description}
      numberOfLines={2}
      leading={!isNarrow && <ClientAvatar client={client} />}
      accessibilityLabel={[
        name,
        description,
        ...badges.map(badge => badge.label),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(client.id)}
      action={
        client.status === 'active' && (
          <IconButton
            icon="play"
            variant="tonal"
            label={caseloadStrings.startSessionWith(name)}
            onPress={() => onStartSession(client.id)}
          />
        )
      }>
      {badges.length > 0 && (
        <Row isWrapping gap="xs" style={styles.badges}>
          {badges.map((badge, index) => (
            // An index key lets a recycled row reuse its badge views.
            <Badge key={index} {...badge} />
          ))}
        </Row>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  badges: {marginTop: spacing.xs},
});
