import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import type {ReactNode} from 'react';
import {IconButton} from '@components/IconButton';
import {Screen} from '@components/screen/Screen';
import {toLocalNoon} from '@helpers/calendarDate';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {commonStrings} from '@locales/common';
import {dashboardStrings as strings} from '@locales/dashboard';
import {
  selectCaseloadTotals,
  TotalsGrid,
  UnassignedSessionsPanel,
  WelcomePanel,
} from '@modules/dashboard';
import {ResumeSessionPanel} from '@modules/dataSheet';
import {TodayPanel} from '@modules/schedule';
import {DeferredInsights} from './DeferredInsights';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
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
      {hasClients && <DeferredInsights />}
    </Screen>
  );
}
