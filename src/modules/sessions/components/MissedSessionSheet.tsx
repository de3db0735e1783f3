import type {ReactNode} from 'react';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {sessionStrings} from '@locales/sessions';
import {MISSED_STATUS_ICONS} from '../helpers/missedStatusIcons';
import {deleteSessions, logMissedSession} from '../thunks';
import {MISSED_STATUSES, type MissedStatus} from '../types';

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
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const undoAction = useAsyncAction(
    (sessionIds: string[]) => dispatch(deleteSessions(sessionIds)),
    commonStrings.deleteFailed,
  );
  const logAction = useAsyncAction(async (attendanceStatus: MissedStatus) => {
    const sessionIds = await dispatch(
      logMissedSession({
        clientIds,
        attendanceStatus,
        date: date ?? Date.now(),
        scheduleEntryId,
      }),
    );
    showSnackbar({
      message: sessionStrings.missed.logged(
        clinicalTerms.attendanceStatuses[attendanceStatus],
      ),
      action: {
        label: commonStrings.undo,
        onPress: () => undoAction.run(sessionIds),
      },
    });
  });

  return (
    <ActionSheet
      title={sessionStrings.missed.title}
      subtitle={subtitle}
      actions={MISSED_STATUSES.map(status => ({
        label: clinicalTerms.attendanceStatuses[status],
        icon: MISSED_STATUS_ICONS[status],
        onPress: () => logAction.run(status),
      }))}
      onDismiss={onDismiss}
    />
  );
}
