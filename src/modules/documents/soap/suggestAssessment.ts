import {formatShortDate} from '@helpers/dateFormats';
import {formatPct} from '@helpers/text';
import {soapText} from '@locales/soap';
import {CUE_LEVELS, getGoalLabel, type Goal} from '@modules/goals';
import {
  calculateAccuracyPct,
  countSessionsAtTarget,
  type GoalResult,
} from '@modules/sessions';
import {appendCuePhrase, trimLabel} from './sentences';
import type {ProgressStatement} from './soapForm';

/** A smaller change in accuracy is worded as steady. This is a wording rule, not a norm. */
const MIN_CHANGE_POINTS = 5;

interface GoalTrend {
  statement: ProgressStatement;
  evidence: string;
}

export interface AssessmentSuggestion {
  statement: ProgressStatement | null;
  /** One line per goal that has an earlier result or has reached its criterion. */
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

function describeChange(
  label: string,
  previous: GoalResult,
  current: GoalResult,
): string {
  const formatScore = (result: GoalResult): string =>
    appendCuePhrase(
      formatPct(calculateAccuracyPct(result)),
      previous.cueLevel === current.cueLevel ? null : result.cueLevel,
    );
  return soapText.change(
    label,
    formatScore(previous),
    formatShortDate(previous.date, current.date),
    formatScore(current),
  );
}

/** `results` end with the session that the note is about. */
function findGoalTrend(
  goal: Goal,
  results: GoalResult[],
  current: GoalResult,
): GoalTrend {
  const label = trimLabel(getGoalLabel(goal));
  const previous = results
    .filter(result => result.sessionId !== current.sessionId)
    .at(-1);
  const sessionCount = countSessionsAtTarget(goal, results);
  const changeText = previous ? describeChange(label, previous, current) : '';
  if (sessionCount >= goal.requiredSessionCount) {
    const criterionText = soapText.criterionReached(
      goal.targetPct,
      sessionCount,
    );
    return {
      statement: 'criterionMet',
      evidence: `${changeText || `${label}:`} ${criterionText}`,
    };
  }
  return {
    statement: previous ? compareResults(previous, current) : 'baseline',
    evidence: changeText,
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
    const current = results[currentIndex];
    return current
      ? findGoalTrend(goal, results.slice(0, currentIndex + 1), current)
      : [];
  });
  return {
    statement: combineStatements(trends.map(trend => trend.statement)),
    evidence: trends
      .flatMap(({evidence}) => (evidence ? `- ${evidence}` : []))
      .join('\n'),
  };
}
