export const sampleStrings = {
  listTitle: 'Samples',
  takeOne: 'Take one',
  resume: 'Resume',
  discard: 'Discard',
  date: 'Date',
  futureDate: 'Enter today or an earlier date.',
  pickClientTitle: 'Save to a client',
  savedTo: (clientName: string): string => `Saved to ${clientName}`,
  unfinished: 'Unfinished sample',
  unfinishedFor: (clientName: string): string =>
    `Unfinished sample for ${clientName}`,
  startedOn: (date: string): string => `Started ${date}`,
  draftWriteFailed:
    'The phone may be out of space. Your work is still on screen, but would be lost if the app closed.',
  missingTitle: 'This is no longer here',
  missingMessage: 'The sample or its client was deleted.',
  noneInRange: 'No samples in this period',
  deleteSample: 'Delete sample',
  deleteTitle: 'Delete this sample?',
  keep: 'Keep',
  decrease: (label: string): string => `Decrease, ${label}`,
  increase: (label: string): string => `Increase, ${label}`,
};
