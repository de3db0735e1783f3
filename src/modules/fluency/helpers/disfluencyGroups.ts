import {fluencyStrings} from '@locales/fluency';
import type {ColorName} from '@styles/colors';
import {
  OTHER_DISFLUENCY_TYPES,
  STUTTERING_LIKE_TYPES,
  type DisfluencyType,
} from '../types';

export interface DisfluencyGroup {
  title: string;
  types: readonly DisfluencyType[];
  color: ColorName;
}

export const DISFLUENCY_GROUPS: DisfluencyGroup[] = [
  {
    title: fluencyStrings.stutteringLike,
    types: STUTTERING_LIKE_TYPES,
    color: 'primary',
  },
  {title: fluencyStrings.other, types: OTHER_DISFLUENCY_TYPES, color: 'teal'},
];
