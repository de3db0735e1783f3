import {format} from 'date-fns/format';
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

export interface Column<Row> {
  header: string;
  getValue: (row: Row) => CellValue;
}

interface ClientRow {
  /** Undefined for an unassigned session. */
  client: Client | undefined;
}

interface SessionRow extends ClientRow {
  session: Session;
  /** Undefined for a session without trials, whose cells stay empty. */
  counts: TrialCounts | undefined;
}

interface TrialRow extends SessionRow {
  target: TrialTarget;
  goal: Goal | undefined;
}

const {headers} = exportStrings;
// The import's own labels, so that an exported client list is recognised.
const {fields} = importStrings;

function formatFlag(isSet: boolean): string {
  return isSet ? exportStrings.yes : exportStrings.no;
}

function defineColumn<Row>(
  header: string,
  getValue: (row: Row) => CellValue,
): Column<Row> {
  return {header, getValue};
}

const IDENTITY_COLUMNS: Column<ClientRow>[] = [
  defineColumn(fields.firstName, ({client}) => client?.firstName),
  defineColumn(fields.lastName, ({client}) => client?.lastInitialOrName),
  defineColumn(fields.dob, ({client}) => client?.dob),
];

const DATE_COLUMNS: Column<SessionRow>[] = [
  defineColumn(headers.date, ({session}) => toCalendarDate(session.date)),
  defineColumn(headers.time, ({session}) => format(session.date, 'HH:mm')),
];

const COUNT_COLUMNS: Column<SessionRow>[] = [
  defineColumn(headers.correct, ({counts}) => counts?.correct),
  defineColumn(headers.incorrect, ({counts}) => counts?.incorrect),
  defineColumn(
    headers.accuracy,
    ({counts}) => counts && calculateAccuracyPct(counts),
  ),
];

export const CLIENT_COLUMNS: Column<{client: Client}>[] = [
  ...IDENTITY_COLUMNS,
  defineColumn(fields.diagnosis, ({client}) => client.diagnoses.join('; ')),
  defineColumn(fields.siteName, ({client}) => client.siteName),
  defineColumn(fields.planReviewDate, ({client}) => client.planReviewDate),
  defineColumn(fields.reevaluationDate, ({client}) => client.reevaluationDate),
  defineColumn(
    clientStrings.fields.setting,
    ({client}) => client.setting && clinicalTerms.settings[client.setting],
  ),
  defineColumn(
    clientStrings.fields.status,
    ({client}) => clientStrings.statuses[client.status],
  ),
  defineColumn(
    clientStrings.fields.serviceMinutes,
    ({client}) => client.serviceMinutes,
  ),
  defineColumn(
    clientStrings.fields.servicePeriod,
    ({client}) =>
      client.serviceMinutes &&
      clientStrings.servicePeriods[client.servicePeriod],
  ),
  defineColumn(
    clientStrings.fields.precautions,
    ({client}) => client.precautions,
  ),
  defineColumn(commonStrings.notes, ({client}) => client.notes),
];

export const SESSION_COLUMNS: Column<SessionRow>[] = [
  ...IDENTITY_COLUMNS,
  ...DATE_COLUMNS,
  defineColumn(
    headers.attendance,
    ({session}) => clinicalTerms.attendanceStatuses[session.attendanceStatus],
  ),
  defineColumn(headers.minutes, ({session}) =>
    toWholeMinutes(session.durationSec),
  ),
  defineColumn(headers.isGroup, ({session}) =>
    formatFlag(session.groupSessionId !== null),
  ),
  defineColumn(headers.isMakeUp, ({session}) =>
    formatFlag(session.makeUpForSessionId !== null),
  ),
  ...COUNT_COLUMNS,
  defineColumn(commonStrings.notes, ({session}) => session.notes),
  defineColumn(headers.soapNote, ({session}) => session.soapText),
];

export const TRIAL_COLUMNS: Column<TrialRow>[] = [
  ...IDENTITY_COLUMNS,
  ...DATE_COLUMNS,
  defineColumn(headers.targetLabel, ({target}) => target.label),
  ...COUNT_COLUMNS,
  defineColumn(
    headers.cueLevel,
    ({target}) => target.cueLevel && clinicalTerms.cueLevels[target.cueLevel],
  ),
  defineColumn(
    fields.domain,
    ({goal}) => goal && clinicalTerms.domains[goal.domain],
  ),
  defineColumn(fields.goalText, ({goal}) => goal?.text),
];
