import {MAX_PARAGRAPH_LENGTH} from '@helpers/formSchemas';
import {parseTypedNumber, roundQuotient} from '@helpers/numbers';
import {importStrings} from '@locales/spreadsheets';
import {DEFAULT_TARGET_PCT} from '@modules/goals';
import type {ImportedGoal, SheetLayout, SheetRow} from '../types';
import {getCells, getText} from './cells';
import {inferShortLabel, inferTargetPct} from './inferGoalFields';
import {parseDomain} from './parseDomain';

const {problems, fields: fieldLabels} = importStrings;

export interface GoalContext {
  layout: SheetLayout;
  /** The baseline column holds values such as 0.2, so its 1 is 100%. */
  hasFractionalBaselines: boolean;
  reportProblem(message: string): void;
}

/** A workbook stores a cell that shows 20% as 0.2. */
export function isFraction(text: string): boolean {
  const value = parseTypedNumber(text);
  return value !== null && value > 0 && value < 1;
}

/** Reads "80", "0.8", and text that starts with "80%", "4/5" or "4 out of 5". */
function parsePct(text: string, isOneWhole: boolean): number | null {
  const value = parseTypedNumber(text);
  if (value !== null) {
    const isScaled = isFraction(text) || (value === 1 && isOneWhole);
    return roundQuotient(isScaled ? value * 100 : value, 1, 1);
  }
  const pctMatch = /^(\d+(?:[.,]\d+)?) ?(?:%|percent)/i.exec(text);
  if (pctMatch) {
    return roundQuotient(Number(pctMatch[1]?.replace(',', '.')), 1, 1);
  }
  const ratioMatch = /^(\d+) ?(?:\/|of|out of) ?([1-9]\d*)(?![\d/])/i.exec(
    text,
  );
  return (
    ratioMatch &&
    roundQuotient(Number(ratioMatch[1]) * 100, Number(ratioMatch[2]))
  );
}

function parseBaseline(
  text: string,
  {hasFractionalBaselines, reportProblem}: GoalContext,
): Pick<ImportedGoal, 'baselinePct' | 'baselineDescription'> {
  const pct = parsePct(text, hasFractionalBaselines);
  if (pct !== null && pct > 100) {
    reportProblem(problems.invalidBaseline(text));
    return {baselinePct: null, baselineDescription: text};
  }
  const isOnlyNumber = pct !== null && /^[\d.,]+ ?%?$/.test(text);
  return {baselinePct: pct, baselineDescription: isOnlyNumber ? '' : text};
}

function isValidTarget(pct: number | null): pct is number {
  return pct !== null && pct >= 1 && pct <= 100;
}

function parseTarget(
  text: string,
  goalText: string,
  {reportProblem}: GoalContext,
): number {
  const pct = parsePct(text, true);
  if (isValidTarget(pct)) {
    return pct;
  }
  const inferredPct = inferTargetPct(goalText);
  const fallbackPct = isValidTarget(inferredPct)
    ? inferredPct
    : DEFAULT_TARGET_PCT;
  if (text) {
    reportProblem(problems.invalidTarget(text, fallbackPct));
  }
  return fallbackPct;
}

/** The n-th goal column goes with the n-th domain, baseline and target columns. */
export function parseGoals(
  row: SheetRow,
  context: GoalContext,
): ImportedGoal[] {
  const {layout, reportProblem} = context;
  return getCells(row, layout, 'goalText').flatMap((_cell, index) => {
    const text = getText(row, layout, 'goalText', index);
    const domainText = getText(row, layout, 'domain', index);
    const baselineText = getText(row, layout, 'baseline', index);
    const targetText = getText(row, layout, 'target', index);
    if (text === '') {
      if (baselineText || targetText) {
        reportProblem(problems.noGoalText);
      }
      return [];
    }
    if (Math.max(text.length, baselineText.length) > MAX_PARAGRAPH_LENGTH) {
      reportProblem(
        problems.tooLong(fieldLabels.goalText, MAX_PARAGRAPH_LENGTH),
      );
      return [];
    }
    return {
      text,
      shortLabel: inferShortLabel(text),
      ...parseBaseline(baselineText, context),
      targetPct: parseTarget(targetText, text, context),
      domain: parseDomain(domainText),
      domainText,
      key: `${row.rowNumber}:${index}`,
    };
  });
}
