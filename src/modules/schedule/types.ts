import {z} from 'zod';
import {countSchema, idSchema} from '@database/fieldSchemas';
import type {Client} from '@modules/clients';
import type {AttendanceStatus, Session} from '@modules/sessions';

/** In display order, from Monday. */
export const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];

/** How long a missed session without a make-up stays listed. */
export const MAKE_UP_DAY_COUNT = 30;

export const scheduleSlotSchema = z.object({
  id: idSchema,
  /** 0 is Sunday, as in `Date.getDay()`. */
  weekdayIndex: z.int().min(0).max(6),
  /** Local `HH:mm`. */
  startTime: z.iso.time({precision: -1}),
  durationMinutes: z.int().min(1),
});

export const scheduleMemberSchema = z.object({
  id: idSchema,
  scheduleEntryId: idSchema,
  clientId: idSchema,
  sortIndex: countSchema,
});

export type ScheduleEntry = z.infer<typeof scheduleSlotSchema> & {
  clientIds: string[];
};

/** A client's saved session, or their part of the open data sheet. */
export interface Visit {
  /** Null for the open data sheet. */
  sessionId: string | null;
  clientId: string;
  scheduleEntryId: string | null;
  date: number;
  status: AttendanceStatus | 'in_progress';
}

export type MissedSession = Pick<
  Session,
  'id' | 'clientId' | 'date' | 'attendanceStatus'
>;

export type AgendaStatus =
  'pending' | 'inProgress' | 'done' | 'partlyDone' | 'missed';

export interface AgendaMember {
  client: Client;
  visit: Visit | undefined;
}

/** A schedule entry on one date, with its active clients. */
export interface AgendaItem {
  entry: ScheduleEntry;
  startsAt: number;
  members: AgendaMember[];
  /** The members who have no visit yet. */
  pendingClients: Client[];
  status: AgendaStatus;
}
