import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {TrendChart, type TrendPoint} from '@components/charts/TrendChart';
import {Panel} from '@components/Panel';
import {QueryView} from '@components/states/QueryView';
import {fluencyStrings as strings} from '@locales/fluency';
import {EmptyProgressRow, selectSamplesSince} from '@modules/samples';
import {formatRate, SEVERITY_THRESHOLDS} from '../helpers/metrics';
import {useFluencySamples} from '../hooks/useFluencySamples';
import type {FluencySample} from '../types';

const AXIS_STEP = 5;
const TYPICAL_LINE = {
  value: SEVERITY_THRESHOLDS.mild,
  label: strings.progress.typicalLine,
  tone: 'success',
} as const;

interface FluencyProgressPanelProps {
  clientId: string;
  /** Epoch milliseconds; null shows every sample. */
  sinceDate: number | null;
}

function createPoint({date, pctSLD, severity}: FluencySample): TrendPoint {
  return {
    date,
    value: pctSLD,
    valueText: strings.sldValue(formatRate(pctSLD)),
    detailText: strings.severities[severity],
  };
}

export function FluencyProgressPanel({
  clientId,
  sinceDate,
}: FluencyProgressPanelProps): ReactNode {
  const navigation = useNavigation();
  const query = useFluencySamples(clientId);
  const points = useMemo(
    () => selectSamplesSince(query.data ?? [], sinceDate).map(createPoint),
    [query.data, sinceDate],
  );
  const highestValue = Math.max(0, ...points.map(point => point.value));

  return (
    <QueryView query={query}>
      {samples =>
        points.length === 0 ? (
          <EmptyProgressRow
            icon="waveform"
            title={strings.pctSld}
            emptyMessage={strings.list.emptyTitle}
            hasEarlierSamples={samples.length > 0}
            onTakeSample={() =>
              navigation.navigate('FluencyCounter', {clientId})
            }
          />
        ) : (
          <Panel
            title={strings.pctSld}
            trailing={
              <AppText variant="figure" isTabular>
                {formatRate(points.at(-1)?.value)}
              </AppText>
            }>
            <TrendChart
              label={strings.progress.chartLabel}
              points={points}
              yDomain={[
                0,
                (Math.floor(highestValue / AXIS_STEP) + 1) * AXIS_STEP,
              ]}
              referenceLines={[TYPICAL_LINE]}
            />
          </Panel>
        )
      }
    </QueryView>
  );
}
