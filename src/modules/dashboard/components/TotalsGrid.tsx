import {useCallback, type ReactNode} from 'react';
import {View} from 'react-native';
import {Figure} from '@components/Figure';
import {formatPct, joinDetails} from '@helpers/text';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {commonStrings} from '@locales/common';
import {dashboardStrings as strings} from '@locales/dashboard';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {countSessionsInMonth} from '../repository';
import {selectCaseloadTotals} from '../selectors';

function formatTotal(total: number | undefined): string {
  return total === undefined ? commonStrings.noValue : String(total);
}

export function TotalsGrid(): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const {clientCount, activeClientCount, activeGoalCount, attainmentPct} =
    useAppSelector(selectCaseloadTotals);
  const sessionCount = useDatabaseQuery(
    useCallback(database => countSessionsInMonth(database, today), [today]),
  ).data;
  return (
    <View style={styles.grid}>
      <Figure
        value={formatTotal(clientCount)}
        caption={joinDetails([
          strings.totalClients,
          clientCount > 0 && strings.activeClients(activeClientCount),
        ])}
        style={styles.tile}
      />
      <Figure
        value={formatTotal(activeGoalCount)}
        caption={strings.activeGoals}
        style={styles.tile}
      />
      <Figure
        value={formatTotal(sessionCount)}
        caption={strings.sessionsThisMonth}
        style={styles.tile}
      />
      <Figure
        value={formatPct(attainmentPct)}
        caption={strings.goalAttainment}
        style={styles.tile}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
}));
