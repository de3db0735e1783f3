import {formatCount} from './plural';

const AMR = {kind: 'AMR', unit: 'syllable', rateUnit: 'syll/s'};

export const ddkStrings = {
  tasks: {
    AMR_pa: {...AMR, syllables: '/pə/'},
    AMR_ta: {...AMR, syllables: '/tə/'},
    AMR_ka: {...AMR, syllables: '/kə/'},
    SMR: {
      kind: 'SMR',
      unit: 'sequence',
      rateUnit: 'seq/s',
      syllables: '/pətəkə/',
    },
  },
  resultTitle: (syllables: string): string => `DDK ${syllables}`,
  countInTime: (count: number, unit: string, seconds: number): string =>
    `${formatCount(count, unit)} in ${seconds} s`,
  deleteResult: (syllables: string, date: string): string =>
    `Delete DDK result, ${syllables}, ${date}`,
  deletePrompt: {
    title: 'Delete this DDK result?',
    message: 'This can’t be undone.',
  },
};
