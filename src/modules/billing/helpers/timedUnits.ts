const BASE_UNIT_MINUTES = 30;
const ADD_ON_UNIT_MINUTES = 15;

/** A timed unit needs more than half of its stated time. */
function getThresholdMinutes(unitDurationMinutes: number): number {
  return Math.floor(unitDurationMinutes / 2) + 1;
}

export const MIN_TREATMENT_MINUTES = getThresholdMinutes(BASE_UNIT_MINUTES);

/** The add-on units of an individual treatment code, for `minutes` in total. */
export function countAddOnUnits(minutes: number): number {
  const firstAddOnMinute =
    BASE_UNIT_MINUTES + getThresholdMinutes(ADD_ON_UNIT_MINUTES);
  return minutes < firstAddOnMinute
    ? 0
    : 1 + Math.floor((minutes - firstAddOnMinute) / ADD_ON_UNIT_MINUTES);
}

interface MinuteRange {
  minimum: number;
  maximum: number;
}

/** The total minutes that give the base code and `addOnCount` add-on units. */
export function getMinuteRange(addOnCount: number): MinuteRange {
  const maximum =
    BASE_UNIT_MINUTES +
    addOnCount * ADD_ON_UNIT_MINUTES +
    getThresholdMinutes(ADD_ON_UNIT_MINUTES) -
    1;
  return {
    minimum:
      addOnCount === 0
        ? MIN_TREATMENT_MINUTES
        : maximum - ADD_ON_UNIT_MINUTES + 1,
    maximum,
  };
}
