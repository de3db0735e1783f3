import {HomeProgramScreen} from '@screens/HomeProgram/HomeProgramScreen';
import {HomeProgramsScreen} from '@screens/HomePrograms/HomeProgramsScreen';
import {SoapNoteScreen} from '@screens/SoapNote/SoapNoteScreen';
import type {ScreenGroup} from '../types';

export const documentScreens: ScreenGroup = {
  SoapNote: {component: SoapNoteScreen},
  HomeProgram: {component: HomeProgramScreen},
  HomePrograms: {component: HomeProgramsScreen},
};
