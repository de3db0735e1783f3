import type {ScreenGroup} from '../types';

export const measureScreens: ScreenGroup = {};
