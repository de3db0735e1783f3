export interface TrendPoint {
  /** Epoch milliseconds. */
  date: number;
  value: number;
  /** The tooltip's first line, such as "70% · 14 of 20". */
  valueText: string;
  /** Follows the date on the tooltip's second line. */
  detailText?: string;
  /** An index into the chart's `levelLabels`. */
  levelIndex?: number;
}

export interface TrendReferenceLine {
  value: number;
  label: string;
  tone: 'success' | 'neutral' | 'warning';
}

export interface TrendBand {
  label: string;
  /** Oldest first, at the dates of the points that have a range. */
  ranges: {date: number; minimum: number; maximum: number}[];
}

export type ValueDomain = readonly [minimum: number, maximum: number];
