import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import type {AnalyzeUtterance} from '../types';

async function loadAnalyzer(): Promise<AnalyzeUtterance> {
  const {analyzeUtterance} = await import('../helpers/countMorphemes');
  return analyzeUtterance;
}

/** Loads the lexicon on first use, with the loading and retry states of a query. */
export function useUtteranceAnalyzer(): Query<AnalyzeUtterance> {
  return useDatabaseQuery(loadAnalyzer);
}
