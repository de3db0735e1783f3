import type {TrendBand, TrendPoint} from '@components/charts/TrendChart';
import {mluStrings as strings} from '@locales/mlu';
import type {MluSample} from '../types';
import {formatMlu} from './calculateMlu';
import {findMluNorm, findNormPosition} from './mluNorms';

/** Keeps a marker clear of the plot's edge. */
const AXIS_MARGIN = 0.2;

interface MluTrend {
  points: TrendPoint[];
  band: TrendBand | undefined;
  yDomain: [minimum: number, maximum: number];
  sourceCitations: string[];
}

/** The band uses the age recorded with each sample. Returns null without samples. */
export function createMluTrend(samples: readonly MluSample[]): MluTrend | null {
  if (samples.length === 0) {
    return null;
  }
  const ranges = samples.flatMap(({date, ageMonths}) => {
    const norm = findMluNorm(ageMonths);
    return norm ? [{date, ...norm}] : [];
  });
  const values = [
    ...samples.map(sample => sample.mlu),
    ...ranges.flatMap(range => [range.minimum, range.maximum]),
  ];
  return {
    points: samples.map(({date, mlu, ageMonths}) => {
      const position = findNormPosition(mlu, ageMonths);
      return {
        date,
        value: mlu,
        valueText: strings.mluValue(formatMlu(mlu)),
        detailText: position ? strings.norm.positions[position] : undefined,
      };
    }),
    band:
      ranges.length > 0 ? {label: strings.progress.band, ranges} : undefined,
    yDomain: [
      Math.floor(Math.min(...values) - AXIS_MARGIN),
      Math.ceil(Math.max(...values) + AXIS_MARGIN),
    ],
    sourceCitations: [...new Set(ranges.map(range => range.sourceCitation))],
  };
}
