import {z} from 'zod';

export const idSchema = z.string().min(1);
/** Epoch milliseconds. */
export const instantSchema = z.int();
/** `YYYY-MM-DD`, without a time zone. */
export const calendarDateSchema = z.iso.date();
export const countSchema = z.int().min(0);
