export const clientPickerStrings = {
  label: 'Client',
  title: 'Choose a client',
  search: 'Search name or diagnosis',
  discharged: 'Discharged',
  noClientsTitle: 'No clients to choose',
  noClientsMessage:
    'Add one now, then come back. What you entered here is kept.',
  addClient: 'Add client',
  noMatchesTitle: 'No matches',
  noMatchesMessage: 'Check the spelling, or try part of the name.',
  limitReached: (maxCount: number): string =>
    `A group can have up to ${maxCount} clients.`,
  selectedCount: (count: number): string => `${count} selected`,
};
