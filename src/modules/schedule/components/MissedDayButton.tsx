import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {scheduleStrings as strings} from '@locales/schedule';
import {MissedSessionSheet} from '@modules/sessions';
import type {AgendaItem} from '../types';

/**
 * Logs one missed session per pending client of each item, in one transaction.
 * The sessions name no entry; `buildAgenda` assigns them to the unfilled ones.
 */
export function MissedDayButton({items}: {items: AgendaItem[]}): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={strings.missedDay}
        variant="text"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MissedSessionSheet
          clientIds={items.flatMap(item =>
            item.pendingClients.map(client => client.id),
          )}
          subtitle={strings.missedDaySubtitle(items.length)}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
