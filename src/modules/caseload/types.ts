export const CASELOAD_FILTERS = ['active', 'discharged', 'all'] as const;
export const CASELOAD_SORT_ORDERS = ['name', 'nextDue', 'lastSeen'] as const;

export type CaseloadFilter = (typeof CASELOAD_FILTERS)[number];
export type CaseloadSortOrder = (typeof CASELOAD_SORT_ORDERS)[number];

/** Totals of one client's attended sessions. `id` is the client's. */
export interface ClientActivity {
  id: string;
  lastSeenAt: number | null;
  weekMinutes: number;
  monthMinutes: number;
}
