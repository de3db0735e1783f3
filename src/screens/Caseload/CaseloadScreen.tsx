import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {useAppSelector} from '@hooks/useStore';
import {caseloadStrings as strings} from '@locales/caseload';
import {commonStrings} from '@locales/common';
import {selectClients} from '@modules/clients';
import {CaseloadList} from './CaseloadList';
import {CaseloadMenu} from './CaseloadMenu';

export function CaseloadScreen(): ReactNode {
  const navigation = useNavigation();
  const hasClients = useAppSelector(state => selectClients(state).length > 0);
  return (
    <Screen
      isRoot
      title={commonStrings.tabs.Caseload}
      layout={hasClients ? 'fixed' : 'scroll'}
      actions={
        <>
          <CaseloadMenu hasClients={hasClients} />
          <IconButton
            icon="plus"
            variant="filled"
            label={strings.addClient}
            onPress={() => navigation.navigate('ClientEdit')}
          />
        </>
      }>
      {hasClients ? (
        <CaseloadList />
      ) : (
        <EmptyState
          icon="account-multiple-outline"
          title={strings.emptyTitle}
          message={strings.emptyMessage}>
          <Button
            label={strings.addFirstClient}
            icon="plus"
            onPress={() => navigation.navigate('ClientEdit')}
          />
          <Button
            label={strings.importSpreadsheet}
            variant="text"
            onPress={() => navigation.navigate('SpreadsheetImport')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
