import {defineStoredValue} from '@database/defineStoredValue';
import {DEFAULT_TIMERS} from './types';

export const storedTimers = defineStoredValue('timers', DEFAULT_TIMERS);
