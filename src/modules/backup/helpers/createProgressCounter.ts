import type {BackupProgress, ProgressListener} from '../types';

const REPORT_INTERVAL_MS = 100;

export type AdvanceProgress = (stepCount?: number) => Promise<void>;

/** After each report, the result yields to the event loop so that the screen repaints. */
export function createProgressCounter(
  phase: BackupProgress['phase'],
  totalStepCount: number,
  onProgress: ProgressListener,
): AdvanceProgress {
  let completedStepCount = 0;
  let reportedAt = Date.now();
  onProgress({phase, completedFraction: 0});
  return async (stepCount = 1) => {
    completedStepCount += stepCount;
    if (Date.now() - reportedAt >= REPORT_INTERVAL_MS) {
      onProgress({
        phase,
        completedFraction: completedStepCount / totalStepCount,
      });
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      reportedAt = Date.now();
    }
  };
}
