import type {BadgeProps} from '@components/Badge';
import type {CalendarDate} from '@helpers/calendarDate';
import {formatShortDate} from '@helpers/dateFormats';
import {formatPct, joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalStrings} from '@locales/goals';
import {getGoalLabel, isGoalActive, isGoalDue, type Goal} from '@modules/goals';
import {
  calculateAccuracyPct,
  countSessionsAtTarget,
  type GoalResult,
} from '@modules/sessions';

const strings = goalStrings.card;

export interface GoalProgress {
  latestPct: number | null;
  latestCueLabel: string | null;
  /** "Baseline 20% · Target 80%" */
  rangeLabel: string;
  /** "2 of 3 at target" or "Met Jan 4" */
  masteryLabel: string | null;
  dueBadge: BadgeProps | null;
  accessibilityLabel: string;
}

function getMasteryLabel(
  goal: Goal,
  results: GoalResult[],
  today: CalendarDate,
): string | null {
  if (goal.metAt !== null) {
    return strings.metOn(formatShortDate(goal.metAt, today));
  }
  const sessionCount = Math.min(
    countSessionsAtTarget(goal, results),
    goal.requiredSessionCount,
  );
  return isGoalActive(goal) && sessionCount > 0
    ? strings.sessionsAtTarget(sessionCount, goal.requiredSessionCount)
    : null;
}

function getDueBadge(goal: Goal, today: CalendarDate): BadgeProps | null {
  if (goal.targetDate === null || !isGoalDue(goal, today)) {
    return null;
  }
  const date = formatShortDate(goal.targetDate, today);
  return goal.targetDate < today
    ? {label: strings.overdue(date), tone: 'error'}
    : {label: strings.due(date), tone: 'warning'};
}

/** `results` are the goal's own, oldest first. */
export function describeGoalProgress(
  goal: Goal,
  results: GoalResult[],
  today: CalendarDate,
): GoalProgress {
  const latest = results.at(-1);
  const progress = {
    latestPct: latest ? calculateAccuracyPct(latest) : null,
    latestCueLabel: latest?.cueLevel
      ? clinicalTerms.cueLevels[latest.cueLevel]
      : null,
    rangeLabel: joinDetails([
      goal.baselinePct !== null &&
        strings.baseline(formatPct(goal.baselinePct)),
      strings.target(formatPct(goal.targetPct)),
    ]),
    masteryLabel: getMasteryLabel(goal, results, today),
    dueBadge: getDueBadge(goal, today),
  };
  const spokenParts = [
    getGoalLabel(goal),
    clinicalTerms.domains[goal.domain],
    clinicalTerms.goalStatuses[goal.status],
    latest
      ? `${strings.latest} ${formatPct(progress.latestPct)}`
      : strings.noTrials,
    progress.latestCueLabel,
    progress.rangeLabel,
    progress.masteryLabel,
    progress.dueBadge?.label,
  ];
  return {
    ...progress,
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
  };
}
