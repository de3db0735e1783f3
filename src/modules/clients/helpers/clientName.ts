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
