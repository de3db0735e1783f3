import {ClientEditScreen} from '@screens/ClientEdit/ClientEditScreen';
import {GoalBankScreen} from '@screens/GoalBank/GoalBankScreen';
import {GoalDetailScreen} from '@screens/GoalDetail/GoalDetailScreen';
import {GoalEditScreen} from '@screens/GoalEdit/GoalEditScreen';
import {GoalTemplateScreen} from '@screens/GoalTemplate/GoalTemplateScreen';
import {GoalTemplatesScreen} from '@screens/GoalTemplates/GoalTemplatesScreen';
import type {ScreenGroup} from '../types';

export const caseloadScreens: ScreenGroup = {
  ClientEdit: {component: ClientEditScreen},
  GoalDetail: {component: GoalDetailScreen},
  GoalEdit: {component: GoalEditScreen},
  GoalBank: {component: GoalBankScreen},
  GoalTemplates: {component: GoalTemplatesScreen},
  GoalTemplate: {component: GoalTemplateScreen},
};
