import {AboutScreen} from '@screens/About/AboutScreen';
import {BackupExportScreen} from '@screens/BackupExport/BackupExportScreen';
import {BackupRestoreScreen} from '@screens/BackupRestore/BackupRestoreScreen';
import {LicencesScreen} from '@screens/Licences/LicencesScreen';
import {SettingsScreen} from '@screens/Settings/SettingsScreen';
import type {ScreenGroup} from '../types';

export const settingsScreens: ScreenGroup = {
  Settings: {component: SettingsScreen},
  BackupExport: {component: BackupExportScreen},
  BackupRestore: {component: BackupRestoreScreen},
  About: {component: AboutScreen},
  Licences: {component: LicencesScreen},
};
