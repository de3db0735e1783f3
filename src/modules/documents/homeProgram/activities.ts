import {z} from 'zod';
import activityData from '@assets/homeActivities.json';
import type {CalendarDate} from '@helpers/calendarDate';
import {calculateAgeMonths, type Client} from '@modules/clients';
import {GOAL_DOMAINS, type Goal} from '@modules/goals';

const ACTIVITIES_PER_GOAL = 2;
/** From this age the activities are worded for teenagers and adults. */
const ADULT_WORDING_AGE_MONTHS = 13 * 12;

const activitySchema = z.strictObject({
  audience: z.enum(['child', 'adult', 'any']),
  /** The activity is offered only for a goal whose text has one of these, as whole words. */
  keywords: z.array(z.string()).optional(),
  text: z.string().min(1),
});

/**
 * Swallowing has no activities: only the clinician's own instructions are safe.
 * No activity involves food or drink, because any client may have dysphagia.
 */
export const activityCatalogSchema = z.record(
  z.enum(GOAL_DOMAINS).exclude(['swallowing']),
  z.array(activitySchema),
);

export type Activity = z.infer<typeof activitySchema>;
export type Audience = 'child' | 'adult';

const ACTIVITIES = activityData as z.infer<typeof activityCatalogSchema>;

export function getAudience(
  {dob, setting}: Client,
  today: CalendarDate,
): Audience {
  const isChild =
    dob === null
      ? setting === 'school'
      : calculateAgeMonths(dob, today) < ADULT_WORDING_AGE_MONTHS;
  return isChild ? 'child' : 'adult';
}

/** Pads each word with spaces, so that `includes` matches whole words only. */
function toPaddedWords(text: string): string {
  return ` ${text.toLowerCase().replace(/[^a-z]+/g, ' ')} `;
}

/**
 * Returns the activities that match the goal's wording, or the domain's general
 * ones when none does. Activities in `usedActivities` are returned only when no
 * other is suitable.
 */
export function chooseActivities(
  goal: Goal,
  audience: Audience,
  usedActivities: Activity[],
): Activity[] {
  if (goal.domain === 'swallowing') {
    return [];
  }
  const goalWords = toPaddedWords(`${goal.shortLabel} ${goal.text}`);
  const candidates = ACTIVITIES[goal.domain].filter(activity =>
    [audience, 'any'].includes(activity.audience),
  );
  const matchingActivities = candidates.filter(({keywords}) =>
    keywords?.some(keyword => goalWords.includes(toPaddedWords(keyword))),
  );
  const suitableActivities =
    matchingActivities.length > 0
      ? matchingActivities
      : candidates.filter(({keywords}) => keywords === undefined);
  const unusedActivities = suitableActivities.filter(
    activity => !usedActivities.includes(activity),
  );
  return (
    unusedActivities.length > 0 ? unusedActivities : suitableActivities
  ).slice(0, ACTIVITIES_PER_GOAL);
}
