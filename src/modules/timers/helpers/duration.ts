import {durationStrings} from '@locales/timers';
import {formatCount} from '@locales/plural';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

/** Fractions of a second are dropped. */
export function splitDuration(durationMs: number): DurationParts {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

export function joinDuration({hours, minutes, seconds}: DurationParts): number {
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

/** "1m 30s" (`symbol`), "1 min 30 sec" (`abbreviation`) or "1 minute 30 seconds" (`name`). */
export function formatDuration(
  durationMs: number,
  style: 'symbol' | 'abbreviation' | 'name',
): string {
  const parts = splitDuration(durationMs);
  const nonZeroUnits = DURATION_UNITS.filter(unit => parts[unit] > 0);
  return (nonZeroUnits.length > 0 ? nonZeroUnits : ['seconds' as const])
    .map(unit => {
      const label = durationStrings.units[unit][style];
      return style === 'name'
        ? formatCount(parts[unit], label)
        : [parts[unit], label].join(style === 'symbol' ? '' : ' ');
    })
    .join(' ');
}
