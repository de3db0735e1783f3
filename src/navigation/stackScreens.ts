import {AboutScreen} from '@screens/About/AboutScreen';
import {BackupExportScreen} from '@screens/BackupExport/BackupExportScreen';
import {BackupRestoreScreen} from '@screens/BackupRestore/BackupRestoreScreen';
import {BillingScreen} from '@screens/Billing/BillingScreen';
import {BillingCodeScreen} from '@screens/BillingCode/BillingCodeScreen';
import {ClientEditScreen} from '@screens/ClientEdit/ClientEditScreen';
import {CountdownFullScreen} from '@screens/CountdownFullScreen/CountdownFullScreen';
import {DataSheetScreen} from '@screens/DataSheet/DataSheetScreen';
import {DdkCalculatorScreen} from '@screens/DdkCalculator/DdkCalculatorScreen';
import {FluencyCompareScreen} from '@screens/FluencyCompare/FluencyCompareScreen';
import {FluencyCounterScreen} from '@screens/FluencyCounter/FluencyCounterScreen';
import {FluencySampleScreen} from '@screens/FluencySample/FluencySampleScreen';
import {FluencySampleEditScreen} from '@screens/FluencySampleEdit/FluencySampleEditScreen';
import {GoalBankScreen} from '@screens/GoalBank/GoalBankScreen';
import {GoalDetailScreen} from '@screens/GoalDetail/GoalDetailScreen';
import {GoalEditScreen} from '@screens/GoalEdit/GoalEditScreen';
import {GoalTemplateScreen} from '@screens/GoalTemplate/GoalTemplateScreen';
import {GoalTemplatesScreen} from '@screens/GoalTemplates/GoalTemplatesScreen';
import {HomeProgramScreen} from '@screens/HomeProgram/HomeProgramScreen';
import {HomeProgramsScreen} from '@screens/HomePrograms/HomeProgramsScreen';
import {LibraryCategoryScreen} from '@screens/LibraryCategory/LibraryCategoryScreen';
import {LibraryTopicScreen} from '@screens/LibraryTopic/LibraryTopicScreen';
import {LicencesScreen} from '@screens/Licences/LicencesScreen';
import {MluCalculatorScreen} from '@screens/MluCalculator/MluCalculatorScreen';
import {ProgressReportScreen} from '@screens/ProgressReport/ProgressReportScreen';
import {ScheduleScreen} from '@screens/Schedule/ScheduleScreen';
import {ScheduleEditScreen} from '@screens/ScheduleEdit/ScheduleEditScreen';
import {SessionEditScreen} from '@screens/SessionEdit/SessionEditScreen';
import {SessionSummaryScreen} from '@screens/SessionSummary/SessionSummaryScreen';
import {SettingsScreen} from '@screens/Settings/SettingsScreen';
import {SoapNoteScreen} from '@screens/SoapNote/SoapNoteScreen';
import {SpreadsheetExportScreen} from '@screens/SpreadsheetExport/SpreadsheetExportScreen';
import {SpreadsheetImportScreen} from '@screens/SpreadsheetImport/SpreadsheetImportScreen';
import {ClientTabs} from './ClientTabs';
import {RootTabs} from './RootTabs';
import type {StackScreens} from './types';

// With Metro's inline requires, a screen's code is not evaluated until `getComponent` runs.
// No screen uses a modal presentation: on iOS it would cover the portals and the app lock.
export const STACK_SCREENS: StackScreens = {
  Tabs: {getComponent: () => RootTabs},
  ClientDetail: {getComponent: () => ClientTabs},

  ClientEdit: {getComponent: () => ClientEditScreen},
  GoalDetail: {getComponent: () => GoalDetailScreen},
  GoalEdit: {getComponent: () => GoalEditScreen},
  GoalBank: {getComponent: () => GoalBankScreen},
  GoalTemplates: {getComponent: () => GoalTemplatesScreen},
  GoalTemplate: {getComponent: () => GoalTemplateScreen},

  DataSheet: {
    getComponent: () => DataSheetScreen,
    options: {animation: 'slide_from_bottom'},
  },
  SessionSummary: {getComponent: () => SessionSummaryScreen},
  SessionEdit: {getComponent: () => SessionEditScreen},
  ProgressReport: {getComponent: () => ProgressReportScreen},

  Schedule: {getComponent: () => ScheduleScreen},
  ScheduleEdit: {getComponent: () => ScheduleEditScreen},

  SpreadsheetImport: {getComponent: () => SpreadsheetImportScreen},
  SpreadsheetExport: {getComponent: () => SpreadsheetExportScreen},

  CountdownFullScreen: {
    getComponent: () => CountdownFullScreen,
    options: {
      orientation: 'all',
      animation: 'fade',
      autoHideHomeIndicator: true,
    },
  },
  DdkCalculator: {getComponent: () => DdkCalculatorScreen},

  FluencyCounter: {
    getComponent: () => FluencyCounterScreen,
  },
  FluencySample: {
    getComponent: () => FluencySampleScreen,
  },
  FluencySampleEdit: {getComponent: () => FluencySampleEditScreen},
  FluencyCompare: {
    getComponent: () => FluencyCompareScreen,
  },
  MluCalculator: {getComponent: () => MluCalculatorScreen},

  SoapNote: {getComponent: () => SoapNoteScreen},
  HomeProgram: {getComponent: () => HomeProgramScreen},
  HomePrograms: {getComponent: () => HomeProgramsScreen},

  LibraryCategory: {getComponent: () => LibraryCategoryScreen},
  LibraryTopic: {getComponent: () => LibraryTopicScreen},
  Billing: {getComponent: () => BillingScreen},
  BillingCode: {getComponent: () => BillingCodeScreen},

  Settings: {getComponent: () => SettingsScreen},
  BackupExport: {getComponent: () => BackupExportScreen},
  BackupRestore: {getComponent: () => BackupRestoreScreen},
  About: {getComponent: () => AboutScreen},
  Licences: {getComponent: () => LicencesScreen},
};
