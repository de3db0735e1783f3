import {SpreadsheetExportScreen} from '@screens/SpreadsheetExport/SpreadsheetExportScreen';
import {SpreadsheetImportScreen} from '@screens/SpreadsheetImport/SpreadsheetImportScreen';
import type {ScreenGroup} from '../types';

export const spreadsheetScreens: ScreenGroup = {
  SpreadsheetImport: {component: SpreadsheetImportScreen},
  SpreadsheetExport: {component: SpreadsheetExportScreen},
};
