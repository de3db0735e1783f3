import {formatCount, formatInteger} from './plural';

export const clientStrings = {
  fields: {
    firstName: 'First name',
    lastInitialOrName: 'Last name or initial',
    dob: 'Date of birth',
    diagnoses: 'Diagnoses',
    primaryDiagnosis: 'Primary diagnosis',
    otherDiagnosis: 'Other diagnosis',
    setting: 'Setting',
    siteName: 'Site',
    precautions: 'Precautions',
    planReviewDate: 'Plan review (IEP) date',
    reevaluationDate: 'Re-evaluation date',
    serviceMinutes: 'Service minutes',
    servicePeriod: 'Service period',
    status: 'Status',
  },
  statuses: {active: 'Active', discharged: 'Discharged'},
  servicePeriods: {week: 'Per week', month: 'Per month'},
  commonDiagnoses: [
    'Speech sound disorder',
    'Language disorder',
    'Stuttering',
    'Autism',
    'Apraxia of speech',
    'Aphasia',
    'Dysphagia',
    'Cognitive-communication disorder',
    'Dysarthria',
    'Voice disorder',
    'Social communication disorder',
    'Developmental delay',
    'Reading or writing disorder',
    'Hearing loss',
    'Cluttering',
    'Cleft lip or palate',
    'Feeding disorder',
    'Dementia',
    'Traumatic brain injury',
  ],
  errors: {
    firstNameMissing: 'Enter a first name.',
    dobInFuture: 'Date of birth can’t be in the future.',
    dobTooEarly: (maxAgeYears: number): string =>
      `Check the year. Age can be at most ${maxAgeYears}.`,
    serviceMinutes: (maxMinutes: number): string =>
      `Enter whole minutes from 1 to ${formatInteger(maxMinutes)}.`,
  },
  dueDates: {
    iep: 'IEP',
    planReview: 'Plan review',
    reevaluation: 'Re-evaluation',
    overdue: (name: string, dayCount: number): string =>
      `${name} ${formatCount(dayCount, 'day')} overdue`,
    dueToday: (name: string): string => `${name} due today`,
    dueSoon: (name: string, dayCount: number): string =>
      `${name} in ${formatCount(dayCount, 'day')}`,
  },
  edit: {
    addTitle: 'New client',
    editTitle: 'Edit client',
    onlyFirstNameRequired: 'Only a first name is required.',
    moreDiagnoses: 'More',
    moreDiagnosesLabel: 'More diagnoses',
    addDiagnosis: 'Add diagnosis',
    servicesHeading: 'Services',
    recordHeading: 'Good to know',
    sitePlaceholder: 'School, unit or clinic',
    precautionsPlaceholder: 'Allergies, diet, fall risk',
    precautionsHint: 'Pinned on the profile and the data sheet.',
    minutesSuffix: 'min',
    added: (name: string): string => `${name} added`,
    duplicatePrompt: {
      title: 'Already on your caseload?',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    },
    duplicateMessage: (name: string, hasDob: boolean): string =>
      hasDob
        ? `You already have a client named ${name} with this date of birth.`
        : `You already have a client named ${name}.`,
  },
  detail: {
    editClient: 'Edit client',
    precautions: (text: string): string => `Precautions: ${text}`,
    profile: 'Profile details',
    homePrograms: 'Home programs',
    soapNote: 'SOAP note',
    ddk: 'DDK rate',
    progressReport: 'Progress report',
    exportData: 'Export data',
    discharge: 'Discharge',
    reactivate: 'Reactivate',
    discharged: (name: string): string => `${name} discharged`,
    reactivated: (name: string): string => `${name} is active again`,
    dischargedOn: (date: string): string => `Discharged ${date}`,
    dischargedMessage: 'All records are kept.',
    statusFailed: 'Couldn’t change the status. Try again.',
    notSet: 'Not set',
    serviceMinutes: (minutes: number, period: string): string =>
      `${minutes} min per ${period}`,
  },
  deletion: {
    action: 'Delete client',
    title: (name: string): string => `Delete ${name}?`,
    message:
      'This permanently deletes their goals, sessions, notes, samples and recordings. To keep the records, discharge them instead.',
    deleted: (name: string): string => `${name} deleted`,
    recordingsRemain:
      'The client was deleted, but some recordings couldn’t be removed from the phone.',
  },
};
