import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import type {ReactNode} from 'react';
import {IconButton} from '@components/IconButton';
import {Screen} from '@components/screen/Screen';
import {toLocalNoon} from '@helpers/calendarDate';
import {useIsPainted} from '@hooks/useIsPainted';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {commonStrings} from '@locales/common';
import {dashboardStrings as strings} from '@locales/dashboard';
import {BackupReminder} from '@modules/backup';
import {
  InsightPanels,
  selectCaseloadTotals,
  TotalsGrid,
  UnassignedSessionsPanel,
  WelcomePanel,
} from '@modules/dashboard';
import {ResumeSessionPanel} from '@modules/dataSheet';
import {TodayPanel} from '@modules/schedule';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isPainted = useIsPainted();
  const hasClients = useAppSelector(
    state => selectCaseloadTotals(state).clientCount > 0,
  );
  return (
    <Screen
      isRoot
      title={commonStrings.tabs.Home}
      subtitle={format(toLocalNoon(today), 'EEEE, MMMM d')}
      actions={
        <IconButton
          icon="cog-outline"
          label={strings.settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <ResumeSessionPanel />
      <TotalsGrid />
      <UnassignedSessionsPanel />
      {hasClients ? <TodayPanel /> : <WelcomePanel />}
      {hasClients && isPainted && (
        <InsightPanels>
          <BackupReminder />
        </InsightPanels>
      )}
    </Screen>
  );
}
