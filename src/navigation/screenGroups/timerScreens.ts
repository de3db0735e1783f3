import type {ScreenGroup} from '../types';

export const timerScreens: ScreenGroup = {};
