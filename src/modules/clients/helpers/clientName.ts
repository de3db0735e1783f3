import type {Client} from '../types';

type ClientName = Pick<Client, 'firstName' | 'lastInitialOrName'>;

export function formatClientName({
  firstName,
  lastInitialOrName,
}: ClientName): string {
  return `${firstName} ${lastInitialOrName}`.trim();
}

export function getClientInitials({
  firstName,
  lastInitialOrName,
}: ClientName): string {
  return [firstName, lastInitialOrName]
    .map(name => Array.from(name)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** The first name, or the full name when another client of `group` has the same first name. */
export function formatNameInGroup(
  client: Client,
  group: readonly (Client | undefined)[],
): string {
  const isFirstNameShared = group.some(
    other => other?.id !== client.id && other?.firstName === client.firstName,
  );
  return isFirstNameShared ? formatClientName(client) : client.firstName;
}
