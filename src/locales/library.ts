import {formatCount} from './plural';

export const libraryStrings = {
  searchLabel: 'Search the library',
  quickLookup: 'Quick lookup',
  categories: {
    articulation: {
      title: 'Articulation',
      description: 'Phonology, IPA, dialects',
    },
    dysphagia: {title: 'Dysphagia', description: 'IDDSI, scales and care'},
    voice: {title: 'Voice', description: 'Therapy and norms'},
    aac: {title: 'AAC', description: 'Core words and devices'},
    fluency: {title: 'Fluency', description: 'Techniques, programs'},
  },
  billing: {title: 'Billing', description: 'CPT and ICD-10 codes'},
  billingMatches: (count: number): string => formatCount(count, 'billing code'),
  showMore: (count: number): string =>
    `Show ${formatCount(count, 'more topic')}`,
  noMatchTitle: 'Nothing found',
  noMatchMessage:
    'Try fewer words or another term, such as “fronting”, “IDDSI” or “Lidcombe”.',
  billingCodes: 'Billing codes',
  sources: 'Sources',
  disclaimer:
    'A summary for clinicians. It doesn’t replace the sources or your own judgment.',
  acquisition: {
    axis: 'Age in years',
    legend: 'Dot: mean age. Bar: one standard deviation across studies.',
    describeRow: (symbol: string, ageMonths: number): string =>
      `${symbol}, ${formatCount(Math.floor(ageMonths / 12), 'year')} ${formatCount(ageMonths % 12, 'month')}`,
  },
  ipa: {
    voiced: 'Voiced',
    voiceless: 'Voiceless',
    describeSound: (symbol: string, word: string, features: string): string =>
      `${symbol} as in ${word}, ${features}`,
  },
  iddsiLevel: (level: number, colorName: string): string =>
    `Level ${level} · ${colorName}`,
  checklist: {
    progress: (checkedCount: number, itemCount: number): string =>
      `${checkedCount} of ${itemCount} checked`,
    clear: 'Clear',
    copy: 'Copy checked items',
    notSaved: 'Checks aren’t saved. Copy them before you leave this page.',
  },
};
