import type {ScreenGroup} from '../types';

export const documentScreens: ScreenGroup = {};
