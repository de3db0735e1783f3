import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {EmptyState} from '@components/states/EmptyState';
import {dashboardStrings as strings} from '@locales/dashboard';

/** The three ways to begin, shown while there is no client. */
export function WelcomePanel(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState title={strings.emptyTitle} message={strings.emptyMessage}>
      <Button
        label={strings.addFirstClient}
        icon="plus"
        onPress={() => navigation.navigate('ClientEdit')}
      />
      <Button
        label={strings.importSpreadsheet}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('SpreadsheetImport')}
      />
      <Button
        label={strings.restoreBackup}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('BackupRestore')}
      />
    </EmptyState>
  );
}
