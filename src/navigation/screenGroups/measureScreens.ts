import {FluencyCompareScreen} from '@screens/FluencyCompare/FluencyCompareScreen';
import {FluencyCounterScreen} from '@screens/FluencyCounter/FluencyCounterScreen';
import {FluencySampleScreen} from '@screens/FluencySample/FluencySampleScreen';
import {FluencySampleEditScreen} from '@screens/FluencySampleEdit/FluencySampleEditScreen';
import {MluCalculatorScreen} from '@screens/MluCalculator/MluCalculatorScreen';
import type {ScreenGroup} from '../types';

/** On iOS, dragging a seek bar or sliding over a tally button must not go back. */
const EDGE_SWIPE_ONLY = {fullScreenGestureEnabled: false};

export const measureScreens: ScreenGroup = {
  FluencyCounter: {
    component: FluencyCounterScreen,
    options: EDGE_SWIPE_ONLY,
  },
  FluencySample: {
    component: FluencySampleScreen,
    options: EDGE_SWIPE_ONLY,
  },
  FluencySampleEdit: {component: FluencySampleEditScreen},
  FluencyCompare: {
    component: FluencyCompareScreen,
    options: EDGE_SWIPE_ONLY,
  },
  MluCalculator: {component: MluCalculatorScreen},
};
