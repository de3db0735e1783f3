import {CountdownFullScreen} from '@screens/CountdownFullScreen/CountdownFullScreen';
import {DdkCalculatorScreen} from '@screens/DdkCalculator/DdkCalculatorScreen';
import type {ScreenGroup} from '../types';

export const timerScreens: ScreenGroup = {
  CountdownFullScreen: {
    component: CountdownFullScreen,
    options: {
      orientation: 'all',
      animation: 'fade',
      autoHideHomeIndicator: true,
    },
  },
  DdkCalculator: {component: DdkCalculatorScreen},
};
