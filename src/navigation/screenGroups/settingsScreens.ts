import type {ScreenGroup} from '../types';

export const settingsScreens: ScreenGroup = {};
