import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {TrendChart} from '@components/charts/TrendChart';
import {Panel} from '@components/Panel';
import {QueryView} from '@components/states/QueryView';
import {mluStrings as strings} from '@locales/mlu';
import {formatList} from '@locales/plural';
import {EmptyProgressRow, selectSamplesSince} from '@modules/samples';
import {formatMlu} from '../helpers/calculateMlu';
import {createMluTrend} from '../helpers/createMluTrend';
import {useMluSamples} from '../hooks/useMluSamples';

interface MluProgressPanelProps {
  clientId: string;
  /** Epoch milliseconds; null shows every sample. */
  sinceDate: number | null;
}

export function MluProgressPanel({
  clientId,
  sinceDate,
}: MluProgressPanelProps): ReactNode {
  const navigation = useNavigation();
  const query = useMluSamples(clientId);
  const trend = useMemo(
    () => createMluTrend(selectSamplesSince(query.data ?? [], sinceDate)),
    [query.data, sinceDate],
  );

  return (
    <QueryView query={query}>
      {samples =>
        trend === null ? (
          <EmptyProgressRow
            icon="message-text-outline"
            tone="teal"
            title={strings.mlu}
            emptyMessage={strings.samples.emptyTitle}
            hasEarlierSamples={samples.length > 0}
            onTakeSample={() =>
              navigation.navigate('MluCalculator', {clientId})
            }
          />
        ) : (
          <Panel
            title={strings.mlu}
            trailing={
              <AppText variant="figure" isTabular>
                {formatMlu(trend.points.at(-1)?.value)}
              </AppText>
            }>
            <TrendChart
              label={strings.progress.chartLabel}
              points={trend.points}
              yDomain={trend.yDomain}
              band={trend.band}
              color="teal"
            />
            <AppText variant="caption" color="onSurfaceVariant">
              {trend.band
                ? strings.progress.bandSource(formatList(trend.sourceCitations))
                : strings.norm.unavailable}
            </AppText>
          </Panel>
        )
      }
    </QueryView>
  );
}
