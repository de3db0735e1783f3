import {createClient, type Client} from '@modules/clients';
import {createGoal, type Goal} from '@modules/goals';
import {createSession, type Session, type TrialTarget} from '@modules/sessions';

/** Monday, January 11, 2027, 9:15 AM in the tests' time zone. */
export const NOW = new Date(2027, 0, 11, 9, 15).getTime();

let idCount = 0;

function createId(prefix: string) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildClient(fields: Partial<Client> = {}) {
  return createClient(
    {
      id: createId('client'),
      firstName: 'Maya',
      lastInitialOrName: 'Reyes',
      ...fields,
    },
    NOW,
  );
}

export function buildGoal(client: Client, fields: Partial<Goal> = {}) {
  return createGoal(
    {
      id: createId('goal'),
      clientId: client.id,
      domain: 'articulation',
      text: `${client.firstName} will produce /r/ at the start of words.`,
      shortLabel: 'Initial /r/',
      ...fields,
    },
    NOW,
  );
}

export function buildSessionRecord(
  client: Client | null,
  targets: Partial<TrialTarget>[] = [],
  fields: Partial<Session> = {},
) {
  const session = createSession({
    id: createId('session'),
    clientId: client?.id ?? null,
    date: NOW,
    durationSec: 1800,
    ...fields,
  });
  return {
    session,
    targets: targets.map((target, sortIndex) => ({
      id: createId('target'),
      sessionId: session.id,
      goalId: null,
      label: 'Initial /r/',
      correct: 0,
      incorrect: 0,
      cueLevel: null,
      sortIndex,
      ...target,
    })),
  };
}
