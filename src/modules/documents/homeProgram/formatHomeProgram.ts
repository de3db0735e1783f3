import type {CalendarDate} from '@helpers/calendarDate';
import {formatFullDate} from '@helpers/dateFormats';
import {joinSections, type TextSection} from '@helpers/joinSections';
import {homeProgramText as text} from '@locales/homeProgram';
import type {Client} from '@modules/clients';
import {getGoalLabel, type Goal} from '@modules/goals';
import type {HomeProgramDetails} from '../types';
import {chooseActivities, getAudience, type Activity} from './activities';

// A hint is the wrong advice for these: a listener should wait, or follow the clinician's instructions.
const DOMAINS_WITHOUT_HELP_TIP: Goal['domain'][] = ['fluency', 'swallowing'];

function formatGoalSection(
  goal: Goal,
  goalNumber: number,
  activities: Activity[],
  name: string,
): TextSection {
  return [
    `${goalNumber}. ${getGoalLabel(goal)}`,
    goal.shortLabel !== '' && text.goal(goal.text),
    // A replacer function keeps `$` in a name literal.
    ...activities.map(
      activity => `- ${activity.text.replace(/\{name\}/g, () => name)}`,
    ),
    goal.targetCueLevel !== null &&
      !DOMAINS_WITHOUT_HELP_TIP.includes(goal.domain) &&
      text.helpByCueLevel[goal.targetCueLevel](name),
  ];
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
  const usedActivities: Activity[] = [];
  // Swallowing goals come last, directly above their instructions.
  const goalSections = [...otherGoals, ...swallowingGoals].map(
    (goal, index) => {
      const activities = chooseActivities(goal, audience, usedActivities);
      usedActivities.push(...activities);
      return formatGoalSection(goal, index + 1, activities, client.firstName);
    },
  );

  return joinSections([
    [text.title(client.firstName), formatFullDate(today)],
    [
      text.schedule(details.timesPerWeek, details.minutes),
      otherGoals.length > 0 && text.encouragement[audience],
    ],
    ...goalSections,
    swallowingGoals.length > 0
      ? [text.swallowingHeading, details.swallowingInstructions]
      : [],
    details.caregiverNote ? [text.noteHeading, details.caregiverNote] : [],
    [text.closing, details.clinicianName],
  ]);
}
