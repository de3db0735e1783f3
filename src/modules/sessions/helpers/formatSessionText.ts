import {
  formatFullDate,
  formatMinutes,
  formatTimeOfDay,
} from '@helpers/dateFormats';
import {joinSections} from '@helpers/joinSections';
import {clinicalTerms} from '@locales/clinicalTerms';
import {sessionStrings} from '@locales/sessions';
import {formatClientName, type Client} from '@modules/clients';
import type {SessionRecord} from '../types';
import {countTrials, describeResult} from './accuracy';
import {isAttended} from './attendance';

const strings = sessionStrings.exportText;

/** Plain text for a medical record. It reads one client's record and no other. */
export function formatSessionText(
  {session, targets}: SessionRecord,
  client: Client | undefined,
  signature: string,
): string {
  const resultLines = targets
    .filter(target => countTrials(target) > 0)
    .map(target => `- ${target.label}: ${describeResult(target)}`);
  const notes = session.notes.trim();
  return joinSections([
    [
      strings.title,
      client && strings.client(formatClientName(client)),
      strings.date(formatFullDate(session.date), formatTimeOfDay(session.date)),
      isAttended(session)
        ? strings.duration(
            formatMinutes(session.durationSec),
            session.groupSessionId !== null,
          )
        : strings.missed(
            clinicalTerms.attendanceStatuses[session.attendanceStatus],
          ),
      session.makeUpForSessionId !== null && strings.makeUp,
    ],
    resultLines.length > 0 ? [strings.results, ...resultLines] : [],
    notes ? [strings.notes, notes] : [],
    [signature],
  ]);
}
