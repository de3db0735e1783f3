import {groupBy} from '@helpers/collections';
import {toWholeMinutes} from '@helpers/dateFormats';
import {clinicalTerms} from '@locales/clinicalTerms';
import {formatList} from '@locales/plural';
import {soapText} from '@locales/soap';
import {getTreatmentMinutes} from '@modules/billing';
import type {Goal} from '@modules/goals';
import {
  calculateAccuracyPct,
  countTrials,
  DISORDER_AREAS,
  type SessionRecord,
  type TrialTarget,
} from '@modules/sessions';
import {appendCuePhrase, endSentence, formatLabel} from './sentences';

/** One line per target, with its cue levels in the order they were used. */
function listResultLines(
  targets: TrialTarget[],
  goalsById: Record<string, Goal>,
): string[] {
  const triedTargets = targets.filter(target => countTrials(target) > 0);
  return [
    ...groupBy(triedTargets, target =>
      formatLabel(target.label, goalsById[target.goalId ?? '']),
    ),
  ].map(([label, results]) => {
    const resultTexts = results.map(result =>
      appendCuePhrase(
        soapText.result(
          calculateAccuracyPct(result) ?? 0,
          result.correct,
          countTrials(result),
        ),
        result.cueLevel,
      ),
    );
    return `- ${label}: ${resultTexts.join(soapText.laterResult)}.`;
  });
}

export function formatTreatmentTime(
  record: SessionRecord,
  goalsById: Record<string, Goal>,
): string {
  const minutesByArea = getTreatmentMinutes(record, goalsById);
  const areaTexts = DISORDER_AREAS.flatMap(area => {
    const minutes = minutesByArea[area];
    return minutes
      ? soapText.areaMinutes(clinicalTerms.disorderAreas[area], minutes)
      : [];
  });
  return areaTexts.length > 0
    ? soapText.treatmentTime(formatList(areaTexts))
    : '';
}

export function formatObjective(
  record: SessionRecord,
  goalsById: Record<string, Goal>,
  name: string,
): string {
  const {
    attendanceStatus,
    durationSec,
    groupSessionId,
    makeUpForSessionId,
    notes,
  } = record.session;
  const lines =
    attendanceStatus === 'attended'
      ? [
          soapText.seen(
            name,
            groupSessionId !== null,
            toWholeMinutes(durationSec),
            makeUpForSessionId !== null,
          ),
          ...listResultLines(record.targets, goalsById),
          formatTreatmentTime(record, goalsById),
        ]
      : [soapText.missed[attendanceStatus](name)];
  return [...lines, endSentence(notes.trim())].filter(Boolean).join('\n');
}
