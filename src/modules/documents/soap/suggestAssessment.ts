import {groupBy} from '@helpers/collections';
import {formatShortDate} from '@helpers/dateFormats';
import {formatPct} from '@helpers/text';
import {soapText} from '@locales/soap';
import {CUE_LEVELS, getGoalLabel, type Goal} from '@modules/goals';
import {
  calculateAccuracyPct,
  countSessionsAtTarget,
  countTrials,
  type GoalResult,
} from '@modules/sessions';
import {pairResults, poolByCueLevel} from './pairResults';
import {appendCuePhrase, formatLabel} from './sentences';
import type {ProgressStatement} from './soapForm';

/** A smaller change in accuracy is worded as steady. This is a wording rule, not a norm. */
const MIN_CHANGE_POINTS = 5;
/** A result with fewer trials is not compared. This is also a wording rule. */
const MIN_TRIAL_COUNT = 5;

interface GoalTrend {
  statement: ProgressStatement | null;
  evidence: string;
}

export interface AssessmentSuggestion {
  statement: ProgressStatement | null;
  /** One line per goal that has an earlier result or a baseline, or has reached its criterion. */
  evidence: string;
}

/** Less help counts as progress, as higher accuracy does. When the two disagree, the result is mixed. */
function compareResults(
  previous: GoalResult,
  current: GoalResult,
): ProgressStatement {
  const pointChange =
    (calculateAccuracyPct(current) ?? 0) -
    (calculateAccuracyPct(previous) ?? 0);
  const cueReduction =
    previous.cueLevel && current.cueLevel
      ? CUE_LEVELS.indexOf(previous.cueLevel) -
        CUE_LEVELS.indexOf(current.cueLevel)
      : 0;
  return combineDirections(
    pointChange >= MIN_CHANGE_POINTS || cueReduction > 0,
    pointChange <= -MIN_CHANGE_POINTS || cueReduction < 0,
  );
}

function combineDirections(
  hasImproved: boolean,
  hasDeclined: boolean,
): ProgressStatement {
  if (hasImproved) {
    return hasDeclined ? 'mixed' : 'progressing';
  }
  return hasDeclined ? 'lower' : 'steady';
}

function formatScore(result: GoalResult): string {
  return appendCuePhrase(
    formatPct(calculateAccuracyPct(result)),
    result.cueLevel,
  );
}

function describeChange(previous: GoalResult, current: GoalResult): string {
  const date = formatShortDate(previous.date, current.date);
  if (formatScore(previous) === formatScore(current)) {
    return soapText.noChange(formatScore(current), date);
  }
  const previousScore =
    previous.cueLevel === current.cueLevel
      ? formatPct(calculateAccuracyPct(previous))
      : formatScore(previous);
  return soapText.change(formatScore(current), previousScore, date);
}

function compareSessions(
  previousResults: GoalResult[],
  currentResults: GoalResult[],
): GoalTrend {
  const listComparableResults = (results: GoalResult[]): GoalResult[] =>
    poolByCueLevel(results).filter(
      result => countTrials(result) >= MIN_TRIAL_COUNT,
    );
  const pair = pairResults(
    listComparableResults(previousResults),
    listComparableResults(currentResults),
  );
  return pair
    ? {statement: compareResults(...pair), evidence: describeChange(...pair)}
    : {statement: null, evidence: soapText.tooFewTrials};
}

function describeFirstSession(
  {baselinePct}: Goal,
  results: GoalResult[],
): GoalTrend {
  const [result] = poolByCueLevel(results);
  return {
    statement: 'baseline',
    evidence:
      result && baselinePct !== null
        ? soapText.changeFromBaseline(
            formatScore(result),
            formatPct(baselinePct),
          )
        : '',
  };
}

/** `results` end with the session that the note is about. */
function findGoalTrend(goal: Goal, results: GoalResult[]): GoalTrend {
  const [currentResults = [], previousResults] = [
    ...groupBy(results, result => result.sessionId).values(),
  ].reverse();
  const trend = previousResults
    ? compareSessions(previousResults, currentResults)
    : describeFirstSession(goal, currentResults);
  const sessionCount = countSessionsAtTarget(goal, results);
  const isCriterionMet = sessionCount >= goal.requiredSessionCount;
  const evidence = [
    trend.evidence,
    isCriterionMet && soapText.criterionReached(goal.targetPct, sessionCount),
  ]
    .filter(Boolean)
    .join(' ');
  return {
    statement: isCriterionMet ? 'criterionMet' : trend.statement,
    evidence:
      evidence && `${formatLabel(getGoalLabel(goal), goal)}: ${evidence}`,
  };
}

function combineStatements(
  statements: ProgressStatement[],
): ProgressStatement | null {
  const [firstStatement = null] = statements;
  const includesAny = (...candidates: ProgressStatement[]): boolean =>
    statements.some(statement => candidates.includes(statement));
  return statements.every(statement => statement === firstStatement)
    ? firstStatement
    : combineDirections(
        includesAny('progressing', 'criterionMet', 'mixed'),
        includesAny('lower', 'mixed'),
      );
}

/** Compares each goal in the session with its previous session. Later sessions are ignored. */
export function suggestAssessment(
  sessionId: string,
  goals: Goal[],
  resultsByGoalId: Map<string, GoalResult[]>,
): AssessmentSuggestion {
  const trends = goals.flatMap(goal => {
    const results = resultsByGoalId.get(goal.id) ?? [];
    const currentIndex = results
      .map(result => result.sessionId)
      .lastIndexOf(sessionId);
    return currentIndex === -1
      ? []
      : findGoalTrend(goal, results.slice(0, currentIndex + 1));
  });
  return {
    statement: combineStatements(
      trends.flatMap(trend => trend.statement ?? []),
    ),
    evidence: trends
      .flatMap(({evidence}) => (evidence ? `- ${evidence}` : []))
      .join('\n'),
  };
}
