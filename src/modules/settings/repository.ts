import {defineStoredValue} from '@database/defineStoredValue';
import {DEFAULT_SETTINGS} from './types';

export const storedSettings = defineStoredValue('settings', DEFAULT_SETTINGS);
