import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {caseloadStrings as strings} from '@locales/caseload';
import {commonStrings} from '@locales/common';
import {GroupPickerSheet} from '@modules/clients';
import {useStartSession} from '@modules/dataSheet';

export function CaseloadMenu({hasClients}: {hasClients: boolean}): ReactNode {
  const navigation = useNavigation();
  const startSession = useStartSession();
  const [isGroupPickerOpen, setIsGroupPickerOpen] = useState(false);
  return (
    <>
      <OverflowMenu
        title={commonStrings.tabs.Caseload}
        actions={[
          hasClients && {
            label: strings.startGroup,
            icon: 'account-group-outline',
            onPress: () => setIsGroupPickerOpen(true),
          },
          {
            label: strings.blankSheet,
            description: strings.blankSheetDescription,
            icon: 'clipboard-outline',
            onPress: () => startSession({clientIds: []}),
          },
          {
            label: strings.schedule,
            icon: 'calendar-week-outline',
            onPress: () => navigation.navigate('Schedule'),
          },
          {
            label: strings.importSpreadsheet,
            icon: 'tray-arrow-down',
            onPress: () => navigation.navigate('SpreadsheetImport'),
          },
          hasClients && {
            label: strings.exportSpreadsheet,
            icon: 'tray-arrow-up',
            onPress: () => navigation.navigate('SpreadsheetExport'),
          },
        ]}
      />
      {isGroupPickerOpen && (
        <GroupPickerSheet
          title={strings.startGroup}
          confirmLabel={strings.startSession}
          onConfirm={clientIds => startSession({clientIds})}
          onDismiss={() => setIsGroupPickerOpen(false)}
        />
      )}
    </>
  );
}
