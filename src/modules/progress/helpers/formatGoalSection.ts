import {groupBy} from '@helpers/collections';
import {formatFullDate} from '@helpers/dateFormats';
import type {TextSection} from '@helpers/joinSections';
import {formatPct} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {progressStrings} from '@locales/progress';
import type {Goal} from '@modules/goals';
import {
  describeResult,
  poolTrialCounts,
  type GoalResult,
} from '@modules/sessions';

const strings = progressStrings.reportText;

/** Trials at different cue levels are pooled together, then once per level. */
function listPooledLines(results: GoalResult[]): string[] {
  const sessionCount = new Set(results.map(result => result.sessionId)).size;
  const pooledByCueLevel = [...groupBy(results, result => result.cueLevel)].map(
    ([cueLevel, levelResults]) => ({
      ...poolTrialCounts(levelResults),
      cueLevel,
    }),
  );
  if (pooledByCueLevel.length === 1) {
    return pooledByCueLevel.map(pooled =>
      strings.pooled(sessionCount, describeResult(pooled)),
    );
  }
  return [
    strings.pooled(sessionCount, describeResult(poolTrialCounts(results))),
    ...pooledByCueLevel.map(pooled => {
      const text = describeResult(pooled);
      return `  - ${pooled.cueLevel ? text : strings.withoutCueLevel(text)}`;
    }),
  ];
}

function listResultLines(results: GoalResult[]): string[] {
  const first = results[0];
  const latest = results.at(-1);
  if (!first || !latest) {
    return [strings.noTrials];
  }
  if (first === latest) {
    return [
      strings.onlyResult(formatFullDate(first.date), describeResult(first)),
    ];
  }
  return [
    strings.first(formatFullDate(first.date), describeResult(first)),
    strings.latest(formatFullDate(latest.date), describeResult(latest)),
    ...listPooledLines(results),
  ];
}

/** `results` are those of the report's period, oldest first. */
export function formatGoalSection(
  goal: Goal,
  position: number,
  results: GoalResult[],
): TextSection {
  const baseline = [
    goal.baselinePct !== null && formatPct(goal.baselinePct),
    goal.baselineDescription,
  ]
    .filter(Boolean)
    .join(', ');
  const criterion = goal.targetCueLevel
    ? `${formatPct(goal.targetPct)} ${clinicalTerms.cuePhrases[goal.targetCueLevel]}`
    : formatPct(goal.targetPct);
  return [
    strings.goal(position, clinicalTerms.domains[goal.domain], goal.text),
    strings.status(
      clinicalTerms.goalStatuses[goal.status],
      goal.metAt === null ? null : formatFullDate(goal.metAt),
    ),
    strings.target(criterion, goal.requiredSessionCount),
    baseline && strings.baseline(baseline),
    ...listResultLines(results),
  ];
}
