import type {ScreenGroup} from '../types';

export const libraryScreens: ScreenGroup = {};
