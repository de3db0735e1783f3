import {sumBy} from '@helpers/collections';
import {toWholeMinutes} from '@helpers/dateFormats';
import type {Goal, GoalDomain} from '@modules/goals';
import {
  countTrials,
  DISORDER_AREAS,
  isAttended,
  type DisorderArea,
  type SessionRecord,
} from '@modules/sessions';
import type {MinutesByArea} from '../types';

const AREAS_BY_DOMAIN: Partial<Record<GoalDomain, DisorderArea>> = {
  articulation: 'speech_sound',
  language: 'language',
  fluency: 'fluency',
  voice: 'voice',
  swallowing: 'swallowing',
};

export function sumMinutes(minutesByArea: MinutesByArea): number {
  return sumBy(DISORDER_AREAS, area => minutesByArea[area] ?? 0);
}

export function listTimedAreas(minutesByArea: MinutesByArea): DisorderArea[] {
  return DISORDER_AREAS.filter(area => minutesByArea[area]);
}

/**
 * The distinct areas of the targets that have trials. `undefined` stands for
 * free-text targets and for domains whose area the clinician chooses.
 */
export function listTreatedAreas(
  {targets}: SessionRecord,
  goalsById: Record<string, Goal>,
): (DisorderArea | undefined)[] {
  const areas = targets
    .filter(target => countTrials(target) > 0)
    .map(target => {
      const goal = goalsById[target.goalId ?? ''];
      return goal && AREAS_BY_DOMAIN[goal.domain];
    });
  return [...new Set(areas)];
}

/**
 * The entered minutes by area, or the whole session when nothing was entered
 * and one area was treated. Areas without minutes are omitted. The result is
 * empty for a missed session, and when the entered minutes exceed a session
 * that was shortened afterwards.
 */
export function getTreatmentMinutes(
  record: SessionRecord,
  goalsById: Record<string, Goal>,
): MinutesByArea {
  const {durationSec, minutesByDisorderArea} = record.session;
  const sessionMinutes = toWholeMinutes(durationSec);
  if (
    !isAttended(record.session) ||
    sessionMinutes === 0 ||
    sumMinutes(minutesByDisorderArea) > sessionMinutes
  ) {
    return {};
  }
  if (Object.keys(minutesByDisorderArea).length > 0) {
    return Object.fromEntries(
      listTimedAreas(minutesByDisorderArea).map(area => [
        area,
        minutesByDisorderArea[area],
      ]),
    );
  }
  const [area, ...otherAreas] = listTreatedAreas(record, goalsById);
  return area && otherAreas.length === 0 ? {[area]: sessionMinutes} : {};
}
