import {TONES} from '@styles/colors';

export const RESULT_APPEARANCES = {
  correct: {icon: 'check-bold', ...TONES.success},
  incorrect: {icon: 'close-thick', ...TONES.error},
} as const;
