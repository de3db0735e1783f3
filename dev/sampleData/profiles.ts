import type {Client} from '@modules/clients';
import type {CueLevel, GoalDomain} from '@modules/goals';

// Every person, site and result in the sample caseload is invented.

/** Domain, short label, the goal's behaviour, and the target cue level. */
export type GoalOutline = [GoalDomain, string, string, CueLevel];

export interface Profile {
  diagnosis: string;
  goals: GoalOutline[];
  notes: string[];
}

export const PROFILES = {
  speechSound: {
    diagnosis: 'Speech sound disorder',
    goals: [
      [
        'articulation',
        'Initial /r/ in words',
        'produce /r/ at the start of words',
        'minimal',
      ],
      [
        'articulation',
        '/s/ blends in phrases',
        'produce /s/ blends in phrases',
        'independent',
      ],
      [
        'articulation',
        'Final /k/ in words',
        'produce /k/ at the end of words',
        'minimal',
      ],
    ],
    notes: [
      'Mirror helped. Fade the visual cue next time.',
      'Self-corrected twice. Move to short phrases next time.',
    ],
  },
  language: {
    diagnosis: 'Language disorder',
    goals: [
      [
        'language',
        'Wh- questions',
        'answer who, what and where questions about a story',
        'minimal',
      ],
      [
        'language',
        'Regular past tense',
        'use the regular past tense in sentences',
        'independent',
      ],
      [
        'literacy',
        'Rhyming words',
        'name a word that rhymes with a spoken word',
        'minimal',
      ],
    ],
    notes: [
      'Picture supports helped with “where”.',
      'Retold the story with two prompts.',
    ],
  },
  apraxia: {
    diagnosis: 'Apraxia of speech',
    goals: [
      [
        'motor_speech',
        'Two-syllable words',
        'imitate two-syllable words',
        'moderate',
      ],
      [
        'motor_speech',
        'Functional phrases',
        'say ten everyday phrases',
        'minimal',
      ],
      [
        'language',
        'Two-step directions',
        'follow two-step directions',
        'minimal',
      ],
    ],
    notes: ['Best with a slow model and tapping.', 'Tired after 20 minutes.'],
  },
  stuttering: {
    diagnosis: 'Stuttering',
    goals: [
      [
        'fluency',
        'Easy onsets in sentences',
        'use easy onsets in sentences',
        'minimal',
      ],
      [
        'fluency',
        'Noticing stutters',
        'identify moments of stuttering while reading',
        'independent',
      ],
      [
        'pragmatics',
        'Self-advocacy',
        'tell a listener what helps in role play',
        'minimal',
      ],
    ],
    notes: [
      'Chose to read aloud in class this week.',
      'Practised pull-outs during a board game.',
    ],
  },
  autism: {
    diagnosis: 'Autism',
    goals: [
      [
        'aac',
        'Two-symbol requests',
        'request with two symbols on a speech device',
        'minimal',
      ],
      [
        'pragmatics',
        'Taking turns',
        'take three turns in a shared activity',
        'moderate',
      ],
      [
        'language',
        'One-step directions',
        'follow one-step directions',
        'minimal',
      ],
    ],
    notes: [
      'Bubbles were the best motivator.',
      'Combined “want” and “more” without a model.',
    ],
  },
  aphasia: {
    diagnosis: 'Aphasia',
    goals: [
      [
        'language',
        'Naming household items',
        'name common household items',
        'minimal',
      ],
      [
        'cognition',
        'Memory notebook',
        'find the day’s events in a memory notebook',
        'minimal',
      ],
      [
        'language',
        'Yes/no questions',
        'answer yes/no questions about daily needs',
        'independent',
      ],
    ],
    notes: [
      'First-sound cues worked best.',
      'Daughter joined for the last ten minutes.',
    ],
  },
  dysphagia: {
    diagnosis: 'Dysphagia',
    goals: [
      [
        'swallowing',
        'Safe-swallow strategies',
        'use the taught safe-swallow strategies at meals',
        'minimal',
      ],
      [
        'voice',
        'Loud voice in phrases',
        'keep an audible voice through short phrases',
        'minimal',
      ],
      [
        'cognition',
        'Recalling precautions',
        'state the mealtime precautions',
        'independent',
      ],
    ],
    notes: [
      'Seen at lunch. Needed reminders to slow down.',
      'Reviewed the strategies with the nurse.',
    ],
  },
} satisfies Record<string, Profile>;

export interface Person extends Partial<Client> {
  firstName: string;
  ageMonths: number;
  profile: Profile;
  /** Days from today to the plan review. */
  reviewDayOffset?: number;
}

const NURSING_FACILITY = {
  setting: 'snf',
  siteName: 'Willow Court',
  serviceMinutes: null,
} as const;

/** Each inner list is seen together. */
export const SAMPLE_GROUPS: Person[][] = [
  [
    {
      firstName: 'Noah',
      lastInitialOrName: 'B.',
      ageMonths: 108,
      profile: PROFILES.stuttering,
    },
  ],
  [
    {
      firstName: 'Maya',
      lastInitialOrName: 'Reyes',
      ageMonths: 64,
      profile: PROFILES.speechSound,
    },
    {
      firstName: 'Eli',
      lastInitialOrName: 'Lindqvist',
      ageMonths: 93,
      profile: PROFILES.speechSound,
    },
    {
      firstName: 'Zoë',
      lastInitialOrName: 'Tran',
      ageMonths: 83,
      profile: PROFILES.apraxia,
    },
  ],
  [
    {
      firstName: 'Amara',
      lastInitialOrName: 'Okafor',
      ageMonths: 62,
      profile: PROFILES.language,
      reviewDayOffset: -3,
    },
  ],
  [
    {
      firstName: 'Walter',
      lastInitialOrName: 'Hughes',
      ageMonths: 1026,
      profile: PROFILES.aphasia,
      precautions: 'Fall risk. Hearing aid in the left ear.',
      ...NURSING_FACILITY,
    },
  ],
  [
    {
      firstName: 'Zuri',
      lastInitialOrName: 'W.',
      ageMonths: 54,
      profile: PROFILES.autism,
      precautions: 'Peanut allergy.',
    },
  ],
  [
    {
      firstName: 'Liam',
      lastInitialOrName: 'O’Hara',
      ageMonths: 121,
      profile: PROFILES.language,
      reviewDayOffset: 12,
    },
    {
      firstName: 'Inés',
      lastInitialOrName: 'Muñoz',
      ageMonths: 106,
      profile: PROFILES.speechSound,
    },
  ],
  [
    {
      firstName: 'Rosa',
      lastInitialOrName: 'de la Cruz',
      ageMonths: 818,
      profile: PROFILES.dysphagia,
      precautions: 'Aspiration risk. Upright for all meals.',
      ...NURSING_FACILITY,
    },
  ],
  [
    {
      firstName: 'Theo',
      lastInitialOrName: 'Nakamura',
      ageMonths: 75,
      profile: PROFILES.speechSound,
    },
    {
      firstName: 'Priya',
      lastInitialOrName: 'Shah',
      ageMonths: 80,
      profile: PROFILES.language,
    },
  ],
  [
    {
      firstName: 'Maximiliana',
      lastInitialOrName: 'Featherstonehaugh-Villanueva',
      ageMonths: 139,
      profile: PROFILES.autism,
      setting: 'telepractice',
    },
  ],
  [
    {
      firstName: 'Owen',
      lastInitialOrName: 'Clarke',
      ageMonths: 99,
      profile: PROFILES.speechSound,
      status: 'discharged',
    },
  ],
  [
    {
      firstName: 'Hana',
      lastInitialOrName: 'Kim',
      ageMonths: 88,
      profile: PROFILES.stuttering,
      status: 'discharged',
    },
  ],
];
