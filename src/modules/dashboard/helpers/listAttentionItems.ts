import {countDaysBetween, type CalendarDate} from '@helpers/calendarDate';
import {listClientDueDates, type Client} from '@modules/clients';
import type {Goal} from '@modules/goals';
import {isReadyToMarkMet} from '@modules/sessions';
import type {AttentionItem, ResultsByGoalId} from '../types';

interface AttentionInput {
  clients: Client[];
  goals: Goal[];
  resultsByGoalId: ResultsByGoalId;
  today: CalendarDate;
}

/** The due dates of `clients`, earliest first, and the `goals` that reached their criterion. */
export function listAttentionItems({
  clients,
  goals,
  resultsByGoalId,
  today,
}: AttentionInput): [dueItems: AttentionItem[], goalItems: AttentionItem[]] {
  const dueItems = clients
    .flatMap(client =>
      listClientDueDates(client, today).map(dueDate => ({
        kind: 'dueDate' as const,
        key: `${client.id}-${dueDate.field}`,
        clientId: client.id,
        dueDate,
      })),
    )
    .sort((first, second) =>
      countDaysBetween(second.dueDate.date, first.dueDate.date),
    );
  const goalItems = goals
    .filter(goal => isReadyToMarkMet(goal, resultsByGoalId.get(goal.id) ?? []))
    .map(goal => ({
      kind: 'readyGoal' as const,
      key: goal.id,
      clientId: goal.clientId,
      goal,
    }));
  return [dueItems, goalItems];
}
