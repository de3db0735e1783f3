import {ClientEditScreen} from '@screens/ClientEdit/ClientEditScreen';
import type {ScreenGroup} from '../types';

export const caseloadScreens: ScreenGroup = {
  ClientEdit: {component: ClientEditScreen},
};
