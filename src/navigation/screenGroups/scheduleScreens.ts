import {ScheduleScreen} from '@screens/Schedule/ScheduleScreen';
import {ScheduleEditScreen} from '@screens/ScheduleEdit/ScheduleEditScreen';
import type {ScreenGroup} from '../types';

export const scheduleScreens: ScreenGroup = {
  Schedule: {component: ScheduleScreen},
  ScheduleEdit: {component: ScheduleEditScreen},
};
