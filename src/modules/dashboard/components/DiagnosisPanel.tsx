import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {sumBy} from '@helpers/collections';
import {useAppSelector} from '@hooks/useStore';
import {dashboardStrings as strings} from '@locales/dashboard';
import {SERIES_TONES} from '@styles/colors';
import {layoutStyles} from '@styles/layoutStyles';
import {useAppTheme} from '@styles/theme';
import {spacing} from '@styles/tokens';
import {useChartMarks} from '../hooks/useChartMarks';
import {selectDiagnosisShares} from '../selectors';

const DONUT_SIZE = 128;
/** At the default text size. With less room, the legend wraps below the donut. */
const MIN_LEGEND_WIDTH = 160;
/** The total must fit inside the ring. */
const MAX_FONT_SCALE = 1.2;

export function DiagnosisPanel(): ReactNode {
  const {colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const marks = useChartMarks();
  const shares = useAppSelector(selectDiagnosisShares);
  const totalCount = sumBy(shares, share => share.clientCount);
  const sliceColors = shares.map(
    (_, index) => colors[SERIES_TONES[index] ?? 'outline'],
  );
  if (totalCount === 0) {
    return null;
  }
  return (
    <Panel title={strings.diagnoses} subtitle={strings.diagnosesSubtitle}>
      <Row gap="lg" isWrapping style={styles.content}>
        <View aria-hidden style={styles.donut}>
          <View style={StyleSheet.absoluteFill}>
            {marks?.renderDonut({
              values: shares.map(share => share.clientCount),
              sliceColors,
              size: DONUT_SIZE,
            })}
          </View>
          <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {totalCount}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {strings.clientUnit(totalCount)}
          </AppText>
        </View>
        <View
          style={[styles.legend, {flexBasis: MIN_LEGEND_WIDTH * fontScale}]}>
          {shares.map(({label, clientCount}, index) => (
            <Row
              key={index}
              accessible
              role="group"
              aria-label={strings.diagnosisSummary(label, clientCount)}>
              <View
                style={[styles.swatch, {backgroundColor: sliceColors[index]}]}
              />
              <AppText
                variant="bodySmall"
                numberOfLines={2}
                style={layoutStyles.fill}>
                {label}
              </AppText>
              <AppText variant="label" isTabular>
                {clientCount}
              </AppText>
            </Row>
          ))}
        </View>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  donut: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: {flexGrow: 1, flexShrink: 1, gap: 6},
  swatch: {width: 10, height: 10, borderRadius: spacing.xs},
});
