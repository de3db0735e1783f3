import {ProgressReportScreen} from '@screens/ProgressReport/ProgressReportScreen';
import {SessionEditScreen} from '@screens/SessionEdit/SessionEditScreen';
import {SessionSummaryScreen} from '@screens/SessionSummary/SessionSummaryScreen';
import type {ScreenGroup} from '../types';

export const sessionScreens: ScreenGroup = {
  SessionSummary: {component: SessionSummaryScreen},
  SessionEdit: {component: SessionEditScreen},
  ProgressReport: {component: ProgressReportScreen},
};
