import {ClientEditScreen} from '@screens/ClientEdit/ClientEditScreen';
import {GoalDetailScreen} from '@screens/GoalDetail/GoalDetailScreen';
import {GoalEditScreen} from '@screens/GoalEdit/GoalEditScreen';
import type {ScreenGroup} from '../types';

export const caseloadScreens: ScreenGroup = {
  ClientEdit: {component: ClientEditScreen},
  GoalDetail: {component: GoalDetailScreen},
  GoalEdit: {component: GoalEditScreen},
};
