import type {CalendarDate} from '@helpers/calendarDate';
import {groupBy} from '@helpers/collections';
import {formatFullDate} from '@helpers/dateFormats';
import {joinSections, type TextSection} from '@helpers/joinSections';
import {homeProgramText as text} from '@locales/homeProgram';
import type {Client} from '@modules/clients';
import {getGoalLabel, type Goal} from '@modules/goals';
import type {HomeProgramDetails} from '../types';
import {
  chooseActivities,
  getAudience,
  type Activity,
  type Audience,
} from './activities';

// General advice on hints can conflict with the technique or the safety advice of these domains.
const DOMAINS_WITHOUT_HELP_TIP: Goal['domain'][] = [
  'fluency',
  'voice',
  'cognition',
  'swallowing',
];

/** A goal whose activities are already listed refers to the earlier goal. */
function formatGoalSections(
  goals: Goal[],
  audience: Audience,
  name: string,
): TextSection[] {
  const goalNumbersByActivity = new Map<Activity, number>();
  return goals.map((goal, index) => {
    const activities = chooseActivities(goal, audience, [
      ...goalNumbersByActivity.keys(),
    ]);
    const activityTexts = activities.map(activity => {
      const earlierGoalNumber = goalNumbersByActivity.get(activity);
      if (earlierGoalNumber !== undefined) {
        return text.sameActivities(earlierGoalNumber);
      }
      goalNumbersByActivity.set(activity, index + 1);
      // A replacer function keeps `$` in a name literal.
      return activity.text.replace(/\{name\}/g, () => name);
    });
    return [
      `${index + 1}. ${getGoalLabel(goal)}`,
      goal.shortLabel !== '' && text.goal(goal.text),
      ...[...new Set(activityTexts)].map(activityText => `- ${activityText}`),
    ];
  });
}

/** One tip per cue level, with the numbers of its goals unless it applies to all. */
function formatHelpSection(goals: Goal[], name: string): TextSection {
  const numberedGoals = goals
    .map((goal, index) => ({...goal, goalNumber: index + 1}))
    .filter(goal => !DOMAINS_WITHOUT_HELP_TIP.includes(goal.domain));
  const tips = [...groupBy(numberedGoals, goal => goal.targetCueLevel)].flatMap(
    ([cueLevel, cueLevelGoals]) => {
      if (cueLevel === null) {
        return [];
      }
      const tip = text.helpByCueLevel[cueLevel](name);
      return cueLevelGoals.length === goals.length
        ? tip
        : text.helpForGoals(
            cueLevelGoals.map(goal => goal.goalNumber),
            tip,
          );
    },
  );
  return tips.length > 0 ? [text.helpHeading, ...tips] : [];
}

export function formatHomeProgram(
  client: Client,
  goals: Goal[],
  details: HomeProgramDetails,
  today: CalendarDate,
): string {
  const audience = getAudience(client, today);
  const swallowingGoals = goals.filter(goal => goal.domain === 'swallowing');
  const otherGoals = goals.filter(goal => goal.domain !== 'swallowing');
  // Swallowing goals come last, directly above their instructions.
  const orderedGoals = [...otherGoals, ...swallowingGoals];

  return joinSections([
    [text.title(client.firstName), formatFullDate(today)],
    [
      text.schedule(details.timesPerWeek, details.minutes),
      otherGoals.length > 0 && text.encouragement[audience],
    ],
    ...formatGoalSections(orderedGoals, audience, client.firstName),
    swallowingGoals.length > 0
      ? [text.swallowingHeading, details.swallowingInstructions]
      : [],
    formatHelpSection(orderedGoals, client.firstName),
    details.caregiverNote ? [text.noteHeading, details.caregiverNote] : [],
    [text.closing, details.clinicianName],
  ]);
}
