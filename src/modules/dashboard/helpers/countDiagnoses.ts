import {groupBy, sumBy} from '@helpers/collections';
import {normalizeSearchText} from '@helpers/text';
import {dashboardStrings as strings} from '@locales/dashboard';
import type {Client} from '@modules/clients';
import {SERIES_TONES} from '@styles/colors';
import type {DiagnosisShare} from '../types';

/** One share for each series colour, and a grey one for the remainder. */
const MAX_SHARE_COUNT = SERIES_TONES.length + 1;

/** Counts `clients` by primary diagnosis, largest first. Case and accents are ignored. */
export function countDiagnoses(clients: Client[]): DiagnosisShare[] {
  const diagnoses = clients.map(
    client => client.diagnoses[0] ?? strings.noDiagnosis,
  );
  const shares = [...groupBy(diagnoses, normalizeSearchText).values()]
    .map(([label = '', ...others]) => ({label, clientCount: others.length + 1}))
    .sort(
      (first, second) =>
        second.clientCount - first.clientCount ||
        (first.label < second.label ? -1 : 1),
    );
  if (shares.length <= MAX_SHARE_COUNT) {
    return shares;
  }
  const remainder = shares.splice(MAX_SHARE_COUNT - 1);
  return [
    ...shares,
    {
      label: strings.otherDiagnoses,
      clientCount: sumBy(remainder, share => share.clientCount),
    },
  ];
}
