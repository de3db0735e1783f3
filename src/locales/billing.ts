import {formatCount} from './plural';

export const billingStrings = {
  title: 'Billing codes',
  searchLabel: 'Search codes',
  categoryLabel: 'Category',
  allCategories: 'All',
  categories: {
    treatment: 'Treatment',
    evaluation: 'Evaluation',
    dysphagia: 'Dysphagia',
    fluency: 'Fluency',
    voice: 'Voice',
    aac: 'AAC',
    cognition: 'Cognition',
    modifier: 'Modifiers',
    diagnosis: 'Diagnoses',
  },
  systems: {
    cpt: 'CPT',
    hcpcs: 'HCPCS',
    icd10: 'ICD-10-CM',
    modifier: 'Modifier',
  },
  codeTitles: {
    cpt: 'Procedure code',
    hcpcs: 'Equipment code',
    icd10: 'Diagnosis code',
    modifier: 'Modifier',
  },
  timed: 'Timed',
  timedAddOn: 'Add-on',
  untimed: 'Untimed',
  units: (unitCount: number): string => formatCount(unitCount, 'unit'),
  validFrom: {
    valid: (date: string): string => `Valid from ${date}`,
    invalid: (date: string): string => `Starts ${date}`,
  },
  validThrough: {
    valid: (date: string): string => `Valid through ${date}`,
    invalid: (date: string): string => `Ended ${date}`,
  },
  replacementTitle: (code: string, date: string): string =>
    `${code} covers visits through ${date}`,
  replacementMessage:
    'After that date, ten timed codes replace it: a base code and an add-on for each treatment area. Document the minutes you spend on each area.',
  noMatchTitle: 'No matching code',
  noMatchMessage:
    'Check the digits, or try a word such as “swallow” or “group”. This list holds the codes SLPs use most, not every code.',
  searchAllCategories: 'Search all categories',
  copyCode: 'Copy code',
  tips: 'Documentation tips',
  codingNotes: 'Coding notes',
  replacedBy: 'Replaced by',
  relatedCodes: 'Related codes',
  modifiers: 'Modifiers',
  unitsTitle: 'Minutes and units',
  unitsSubtitle: 'One-to-one minutes in this treatment area',
  minuteRange: (minimum: number, maximum: number): string =>
    `${minimum}–${maximum} min`,
  notBillable: 'Not billable',
  reviewed: (date: string): string =>
    `Reviewed ${date}. Payer rules differ and change, so check with the payer before you bill.`,
  cptNotice:
    'CPT copyright American Medical Association. All rights reserved. CPT® is a registered trademark of the American Medical Association. The CPT labels here are plain-language summaries, not the official descriptors.',
  guide: {
    title: 'Billing guide',
    areasTreated: 'Areas treated',
    areaMinutes: (area: string): string => `${area}, minutes`,
    outOfMinutes: (sessionMinutes: number): string =>
      `of ${sessionMinutes} min`,
    invalidMinutes: (sessionMinutes: number): string =>
      `Enter whole minutes up to ${sessionMinutes}, the session’s length.`,
    totalTooLong: (totalMinutes: number, sessionMinutes: number): string =>
      `These add up to ${totalMinutes} minutes, but the session lasted ${sessionMinutes}. Lower them to save.`,
    checkMinutes: 'Check the minutes',
    summaries: {
      no_minutes: 'Add minutes per area',
      too_short: 'Too short for a timed code',
      no_rule: 'Ask the payer for the code',
    },
    explanations: {
      no_minutes:
        'Choose the areas you treated and enter the minutes for each. They go into the SOAP note.',
      too_short:
        'The timed treatment codes need at least 16 minutes, so there is no code to report. The minutes still go into the SOAP note.',
      no_rule:
        'This guide has no rule for this combination, so it suggests no code. Ask the payer how to report it. The minutes still go into the SOAP note.',
      timed:
        'The base code covers 16 to 37 minutes. Add-on units start at 38 minutes, then one more every 15.',
      combined:
        'Speech sounds and language in one visit use the combined code, counted on their total minutes.',
      untimed: 'This code is untimed: one unit a day, whatever the length.',
      group:
        'Treating two or more clients together is untimed: one unit for each client.',
    },
    disclaimer: (date: string): string =>
      `A guide for a visit on ${date}. Check with the payer before you bill. CPT® is a registered trademark of the American Medical Association.`,
  },
};
