import type {ScreenGroup} from '../types';

export const spreadsheetScreens: ScreenGroup = {};
