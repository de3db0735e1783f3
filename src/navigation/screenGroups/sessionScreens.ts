import type {ScreenGroup} from '../types';

export const sessionScreens: ScreenGroup = {};
