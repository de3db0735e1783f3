import type {IconName} from '@components/Icon';
import type {MissedStatus} from '../types';

export const MISSED_STATUS_ICONS: Record<MissedStatus, IconName> = {
  client_absent: 'account-off-outline',
  clinician_absent: 'briefcase-off-outline',
  refused: 'hand-back-left-outline',
  cancelled: 'calendar-remove-outline',
};
