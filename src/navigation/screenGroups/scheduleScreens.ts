import type {ScreenGroup} from '../types';

export const scheduleScreens: ScreenGroup = {};
