import type {IconName} from '@components/Icon';
import type {Tone} from '@styles/colors';
import type {ReferenceCategory} from './types';

export const CATEGORY_ICONS: Record<
  ReferenceCategory,
  {icon: IconName; tone: Tone}
> = {
  articulation: {icon: 'account-voice', tone: 'primary'},
  dysphagia: {icon: 'cup-water', tone: 'teal'},
  voice: {icon: 'microphone-outline', tone: 'orange'},
  aac: {icon: 'tablet-dashboard', tone: 'pink'},
  fluency: {icon: 'waveform', tone: 'warning'},
};
