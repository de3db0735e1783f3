import type {Client} from '@modules/clients';
import type {Goal, GoalDomain} from '@modules/goals';

export const IMPORT_FIELDS = [
  'fullName',
  'firstName',
  'lastName',
  'dob',
  'diagnosis',
  'siteName',
  'planReviewDate',
  'reevaluationDate',
  'goalText',
  'domain',
  'baseline',
  'target',
] as const;
export const DATE_FIELDS = [
  'dob',
  'planReviewDate',
  'reevaluationDate',
] as const;
/** The client fields that hold one imported value. */
export const DETAIL_FIELDS = [...DATE_FIELDS, 'siteName'] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];
export type DateField = (typeof DATE_FIELDS)[number];
export type DetailField = (typeof DETAIL_FIELDS)[number];
export type DateOrder = 'monthFirst' | 'dayFirst';

export interface SheetRow {
  /** As a spreadsheet program shows it, starting at 1. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Empty rows are omitted. */
  rows: SheetRow[];
}

export interface ImportSource {
  name: string;
  /** At least one, each with at least one row. */
  sheets: Sheet[];
}

/** `refusal` is the message for the clinician. */
export type ReadResult = {sheets: Sheet[]} | {refusal: string};

export interface SheetLayout {
  /** An index of `Sheet.rows`, or -1 when there is no header. */
  headerIndex: number;
  /** The field of each column; null drops the column. */
  fields: (ImportField | null)[];
}

export interface ImportProblem {
  rowNumber: number;
  message: string;
  /** Undefined when the row gave no usable name. */
  clientName?: string;
}

export interface ImportedGoal extends Pick<
  Goal,
  'text' | 'shortLabel' | 'baselinePct' | 'baselineDescription' | 'targetPct'
> {
  domain: GoalDomain | null;
  /** The domain cell as written. */
  domainText: string;
  /** Unique within the sheet. */
  key: string;
}

export type ImportedName = Pick<Client, 'firstName' | 'lastInitialOrName'>;

export interface ImportedRow extends ImportedName {
  rowNumber: number;
  details: Partial<Record<DetailField, string>>;
  diagnoses: string[];
  goals: ImportedGoal[];
}

export interface PlannedClient {
  /** A new client has a provisional `id`, which saving replaces. */
  client: Client;
  savedClient: Client | undefined;
  /** Only the goals that the client does not have yet. */
  goals: ImportedGoal[];
}

export interface ImportPlan {
  /** The clients that the import creates or changes, in file order. */
  clients: PlannedClient[];
  unchangedClientCount: number;
  /** The number of saved values that the file contradicts. */
  conflictCount: number;
  problems: ImportProblem[];
}
