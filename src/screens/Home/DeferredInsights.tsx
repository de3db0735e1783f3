import type {ReactNode} from 'react';
import {useIsPainted} from '@hooks/useIsPainted';
import {BackupReminder} from '@modules/backup';
import {InsightPanels} from '@modules/dashboard';

/** Mounts after the first paint, without rendering the rest of Home again. */
export function DeferredInsights(): ReactNode {
  return (
    useIsPainted() && (
      <InsightPanels>
        <BackupReminder />
      </InsightPanels>
    )
  );
}
