import {format} from 'date-fns/format';
import {useCallback, useState, type ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Panel} from '@components/Panel';
import {QueryView} from '@components/states/QueryView';
import {toLocalNoon} from '@helpers/calendarDate';
import {joinDetails} from '@helpers/text';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {useToday} from '@hooks/useToday';
import {dashboardStrings as strings} from '@locales/dashboard';
import {listMonthTotals} from '../repository';
import {MonthBars} from './MonthBars';

export function SessionsPerMonthPanel(): ReactNode {
  const today = useToday();
  const query = useDatabaseQuery(
    useCallback(database => listMonthTotals(database, today), [today]),
  );
  const [tappedIndex, setTappedIndex] = useState<number>();
  return (
    <QueryView query={query}>
      {totals => {
        const selectedIndex = tappedIndex ?? totals.length - 1;
        const tappedTotal = tappedIndex !== undefined && totals[tappedIndex];
        return (
          <Panel
            title={strings.sessionsPerMonth}
            subtitle={joinDetails([
              strings.lastTwelveMonths,
              tappedTotal &&
                strings.monthSummary(
                  format(toLocalNoon(tappedTotal.month), 'MMM yyyy'),
                  tappedTotal.sessionCount,
                ),
            ])}>
            {totals.some(total => total.sessionCount > 0) ? (
              <MonthBars
                totals={totals}
                selectedIndex={selectedIndex}
                onSelect={setTappedIndex}
              />
            ) : (
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {strings.noSessions}
              </AppText>
            )}
          </Panel>
        );
      }}
    </QueryView>
  );
}
