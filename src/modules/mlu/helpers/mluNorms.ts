import normRows from '@assets/norms/mlu.json';
import {roundQuotient} from '@helpers/numbers';

export type NormPosition = 'below' | 'within' | 'above';

/** The mean ± 1 SD, to the two decimals that are shown and compared. */
interface MluNorm {
  mean: number;
  minimum: number;
  maximum: number;
  sourceCitation: string;
}

/** Returns null without an age, and outside 18 to 72 months. */
export function findMluNorm(ageMonths: number | null): MluNorm | null {
  const row = normRows.find(
    ({ageMinMonths, ageMaxMonths}) =>
      ageMonths !== null &&
      ageMonths >= ageMinMonths &&
      ageMonths <= ageMaxMonths,
  );
  return row
    ? {
        mean: roundQuotient(row.mean, 1, 2),
        minimum: roundQuotient(row.mean - row.sd, 1, 2),
        maximum: roundQuotient(row.mean + row.sd, 1, 2),
        sourceCitation: row.sourceCitation,
      }
    : null;
}

/** Both limits are within the range. Returns null when there is no norm. */
export function findNormPosition(
  mlu: number,
  ageMonths: number | null,
): NormPosition | null {
  const norm = findMluNorm(ageMonths);
  if (norm === null) {
    return null;
  }
  if (mlu < norm.minimum) {
    return 'below';
  }
  return mlu > norm.maximum ? 'above' : 'within';
}
