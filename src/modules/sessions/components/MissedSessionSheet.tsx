import type {ReactNode} from 'react';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {clinicalTerms} from '@locales/clinicalTerms';
import {sessionStrings} from '@locales/sessions';
import {MISSED_STATUS_ICONS} from '../helpers/missedStatusIcons';
import {useLogMissedSession} from '../hooks/useLogMissedSession';
import {MISSED_STATUSES} from '../types';

interface MissedSessionSheetProps {
  clientIds: string[];
  /** Epoch milliseconds; defaults to the time of the tap. */
  date?: number;
  scheduleEntryId?: string;
  /** Says whose session it is. */
  subtitle?: string;
  onDismiss: () => void;
}

/** Logs a missed session when a reason is tapped, then offers Undo. */
export function MissedSessionSheet({
  clientIds,
  date,
  scheduleEntryId,
  subtitle,
  onDismiss,
}: MissedSessionSheetProps): ReactNode {
  const logMissed = useLogMissedSession();
  return (
    <ActionSheet
      title={sessionStrings.missed.title}
      subtitle={subtitle}
      actions={MISSED_STATUSES.map(status => ({
        label: clinicalTerms.attendanceStatuses[status],
        icon: MISSED_STATUS_ICONS[status],
        onPress: () =>
          logMissed({
            clientIds,
            attendanceStatus: status,
            date: date ?? Date.now(),
            scheduleEntryId,
          }),
      }))}
      onDismiss={onDismiss}
    />
  );
}
