import {z} from 'zod';
import {commonStrings} from '@locales/common';
import {parseTypedDate, type CalendarDate} from './calendarDate';
import {parseTypedNumber} from './numbers';

export const MAX_LINE_LENGTH = 200;
export const MAX_PARAGRAPH_LENGTH = 20_000;

interface NumberRule {
  minimum: number;
  maximum: number;
  isInteger?: boolean;
  message: string;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, commonStrings.textTooLong(maxLength));
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH);
export const paragraphSchema = createTextSchema(MAX_PARAGRAPH_LENGTH);

/** Parses typed MM/DD/YYYY text; empty text gives null. */
export const optionalDateSchema: z.ZodType<CalendarDate | null, string> = z
  .string()
  .trim()
  .refine(
    text => text === '' || parseTypedDate(text) !== null,
    commonStrings.invalidDate,
  )
  .transform(parseTypedDate);

export const requiredDateSchema: z.ZodType<CalendarDate, string> =
  optionalDateSchema.pipe(z.string(commonStrings.invalidDate));

/** Parses a typed number; empty text gives null. */
export function createOptionalNumberSchema({
  minimum,
  maximum,
  isInteger = true,
  message,
}: NumberRule): z.ZodType<number | null, string> {
  function isValid(text: string): boolean {
    const value = parseTypedNumber(text);
    return (
      value !== null &&
      value >= minimum &&
      value <= maximum &&
      (!isInteger || Number.isInteger(value))
    );
  }
  return z
    .string()
    .trim()
    .refine(text => text === '' || isValid(text), message)
    .transform(parseTypedNumber);
}

export function createRequiredNumberSchema(
  rule: NumberRule,
): z.ZodType<number, string> {
  return createOptionalNumberSchema(rule).pipe(z.number(rule.message));
}
