import type {ScreenGroup} from '../types';

export const caseloadScreens: ScreenGroup = {};
