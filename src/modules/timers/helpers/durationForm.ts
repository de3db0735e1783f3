import {z} from 'zod';
import {durationStrings} from '@locales/timers';
import {
  formatDuration,
  joinDuration,
  splitDuration,
  type DurationParts,
} from './duration';

export type DurationFormValues = Record<keyof DurationParts, string>;

const partSchema = z.string().regex(/^\d*$/).transform(Number);

export function toDurationFormValues(durationMs: number): DurationFormValues {
  const {hours, minutes, seconds} = splitDuration(durationMs);
  return {
    hours: String(hours).padStart(2, '0'),
    minutes: String(minutes).padStart(2, '0'),
    seconds: String(seconds).padStart(2, '0'),
  };
}

/** An empty field is 0, and 90 minutes is accepted. The range error is on `minutes`. */
export function createDurationSchema(
  minMs: number,
  maxMs: number,
): z.ZodType<{durationMs: number}, DurationFormValues> {
  return z
    .object({hours: partSchema, minutes: partSchema, seconds: partSchema})
    .transform(parts => ({durationMs: joinDuration(parts)}))
    .refine(({durationMs}) => durationMs >= minMs && durationMs <= maxMs, {
      path: ['minutes'],
      error: durationStrings.outOfRange(
        formatDuration(minMs, 'name'),
        formatDuration(maxMs, 'name'),
      ),
    });
}
