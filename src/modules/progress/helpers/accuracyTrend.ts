import type {
  TrendPoint,
  TrendReferenceLine,
} from '@components/charts/TrendChart';
import {formatPct, joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {progressStrings as strings} from '@locales/progress';
import {CUE_LEVELS, type Goal} from '@modules/goals';
import {
  calculateAccuracyPct,
  formatAccuracy,
  formatTrialRatio,
  type GoalResult,
} from '@modules/sessions';

export interface AccuracyChange {
  /** Percentage points. */
  pointCount: number;
  /** Null when the change is measured from the baseline. */
  sinceDate: number | null;
}

export function createAccuracyPoint(result: GoalResult): TrendPoint {
  return {
    date: result.date,
    value: calculateAccuracyPct(result) ?? 0,
    valueText: joinDetails([formatAccuracy(result), formatTrialRatio(result)]),
    ...(result.cueLevel && {
      detailText: clinicalTerms.cueLevels[result.cueLevel],
      levelIndex: CUE_LEVELS.indexOf(result.cueLevel),
    }),
  };
}

export function listReferenceLines({
  targetPct,
  baselinePct,
}: Goal): TrendReferenceLine[] {
  const lines: TrendReferenceLine[] = [
    {
      value: targetPct,
      label: strings.targetLine(formatPct(targetPct)),
      tone: 'success',
    },
  ];
  if (baselinePct !== null) {
    lines.push({
      value: baselinePct,
      label: strings.baselineLine(formatPct(baselinePct)),
      tone: 'neutral',
    });
  }
  return lines;
}

/** Compares the latest point with the baseline or, without one, with the first point. */
export function calculateAccuracyChange(
  baselinePct: number | null,
  points: readonly TrendPoint[],
): AccuracyChange | null {
  const firstPoint = points[0];
  const latestPoint = points.at(-1);
  if (
    !firstPoint ||
    !latestPoint ||
    (baselinePct === null && points.length === 1)
  ) {
    return null;
  }
  return {
    pointCount: Math.round(
      latestPoint.value - (baselinePct ?? firstPoint.value),
    ),
    sinceDate: baselinePct === null ? firstPoint.date : null,
  };
}
