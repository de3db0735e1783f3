import {format} from 'date-fns';
import {toCalendarDate} from '@helpers/calendarDate';
import {toWholeMinutes} from '@helpers/dateFormats';
import {clientStrings} from '@locales/clients';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {exportStrings, importStrings} from '@locales/spreadsheets';
import type {Client} from '@modules/clients';
import type {Goal} from '@modules/goals';
import {
  calculateAccuracyPct,
  type Session,
  type TrialCounts,
  type TrialTarget,
} from '@modules/sessions';

export type CellValue = string | number | null | undefined;
export type Column<Row> = [header: string, getValue: (row: Row) => CellValue];

interface ClientRow {
  /** Undefined for an unassigned session. */
  client: Client | undefined;
}

export interface SessionRow extends ClientRow {
  session: Session;
  /** Undefined for a session without trials, whose cells stay empty. */
  counts: TrialCounts | undefined;
}

export interface TrialRow extends SessionRow {
  target: TrialTarget;
  goal: Goal | undefined;
}

const {headers} = exportStrings;
// The import's own labels, so that an exported client list is recognised.
const {fields} = importStrings;

function formatFlag(isSet: boolean): string {
  return isSet ? exportStrings.yes : exportStrings.no;
}

const IDENTITY_COLUMNS: Column<ClientRow>[] = [
  [fields.firstName, ({client}) => client?.firstName],
  [fields.lastName, ({client}) => client?.lastInitialOrName],
  [fields.dob, ({client}) => client?.dob],
];

const DATE_COLUMNS: Column<SessionRow>[] = [
  [headers.date, ({session}) => toCalendarDate(session.date)],
  [headers.time, ({session}) => format(session.date, 'HH:mm')],
];

const COUNT_COLUMNS: Column<SessionRow>[] = [
  [headers.correct, ({counts}) => counts?.correct],
  [headers.incorrect, ({counts}) => counts?.incorrect],
  [headers.accuracy, ({counts}) => counts && calculateAccuracyPct(counts)],
];

export const CLIENT_COLUMNS: Column<{client: Client}>[] = [
  ...IDENTITY_COLUMNS,
  [fields.diagnosis, ({client}) => client.diagnoses.join('; ')],
  [fields.siteName, ({client}) => client.siteName],
  [fields.planReviewDate, ({client}) => client.planReviewDate],
  [fields.reevaluationDate, ({client}) => client.reevaluationDate],
  [
    clientStrings.fields.setting,
    ({client}) => client.setting && clinicalTerms.settings[client.setting],
  ],
  [
    clientStrings.fields.status,
    ({client}) => clientStrings.statuses[client.status],
  ],
  [clientStrings.fields.serviceMinutes, ({client}) => client.serviceMinutes],
  [
    clientStrings.fields.servicePeriod,
    ({client}) =>
      client.serviceMinutes &&
      clientStrings.servicePeriods[client.servicePeriod],
  ],
  [clientStrings.fields.precautions, ({client}) => client.precautions],
  [commonStrings.notes, ({client}) => client.notes],
];

export const SESSION_COLUMNS: Column<SessionRow>[] = [
  ...IDENTITY_COLUMNS,
  ...DATE_COLUMNS,
  [
    headers.attendance,
    ({session}) => clinicalTerms.attendanceStatuses[session.attendanceStatus],
  ],
  [headers.minutes, ({session}) => toWholeMinutes(session.durationSec)],
  [headers.isGroup, ({session}) => formatFlag(session.groupSessionId !== null)],
  [
    headers.isMakeUp,
    ({session}) => formatFlag(session.makeUpForSessionId !== null),
  ],
  ...COUNT_COLUMNS,
  [commonStrings.notes, ({session}) => session.notes],
  [headers.soapNote, ({session}) => session.soapText],
];

export const TRIAL_COLUMNS: Column<TrialRow>[] = [
  ...IDENTITY_COLUMNS,
  ...DATE_COLUMNS,
  [headers.targetLabel, ({target}) => target.label],
  ...COUNT_COLUMNS,
  [
    headers.cueLevel,
    ({target}) => target.cueLevel && clinicalTerms.cueLevels[target.cueLevel],
  ],
  [fields.domain, ({goal}) => goal && clinicalTerms.domains[goal.domain]],
  [fields.goalText, ({goal}) => goal?.text],
];
