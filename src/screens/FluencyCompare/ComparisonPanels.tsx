import {Fragment, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge, type BadgeProps} from '@components/Badge';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {RowList} from '@components/RowList';
import {SectionHeading} from '@components/SectionHeading';
import {formatFullDate} from '@helpers/dateFormats';
import {fluencyStrings as strings} from '@locales/fluency';
import {
  calculateChange,
  calculateRate,
  DISFLUENCY_TYPES,
  formatRate,
  PlayerBar,
  SeverityGuide,
  type SamplePair,
} from '@modules/fluency';
import {spacing} from '@styles/tokens';
import {ComparisonRow} from './ComparisonRow';

function describeChange(pair: SamplePair): BadgeProps {
  const {pctSldChange, dayCount} = calculateChange(pair);
  const period = strings.compare.period(dayCount);
  const amount = formatRate(Math.abs(pctSldChange));
  if (pctSldChange === 0) {
    return {label: strings.compare.unchanged(period)};
  }
  return pctSldChange < 0
    ? {
        label: strings.compare.fell(amount, period),
        tone: 'success',
        icon: 'trending-down',
      }
    : {
        label: strings.compare.rose(amount, period),
        tone: 'warning',
        icon: 'trending-up',
      };
}

export function ComparisonPanels({pair}: {pair: SamplePair}): ReactNode {
  const types = DISFLUENCY_TYPES.filter(type =>
    pair.some(sample => sample.counts[type] > 0),
  );
  return (
    <>
      <Panel isList>
        <Row style={styles.change}>
          <Badge {...describeChange(pair)} />
        </Row>
        <RowList>
          <ComparisonRow
            label={strings.pctSld}
            pair={pair}
            formatValue={sample => formatRate(sample.pctSLD)}
            isHeadline
          />
          <ComparisonRow
            label={strings.severity}
            pair={pair}
            formatValue={sample => strings.severities[sample.severity]}
          />
          <ComparisonRow
            label={strings.per100}
            pair={pair}
            formatValue={sample => formatRate(sample.per100)}
          />
          <ComparisonRow
            label={strings.words}
            pair={pair}
            formatValue={sample => String(sample.wordCount)}
          />
        </RowList>
      </Panel>
      {types.length > 0 && (
        <Panel
          title={strings.byType}
          subtitle={strings.compare.rateSubtitle}
          isList>
          <RowList>
            {types.map(type => (
              <ComparisonRow
                key={type}
                label={strings.types[type].shortName}
                pair={pair}
                formatValue={({counts, wordCount}) =>
                  `${formatRate(calculateRate(counts[type], wordCount))} (${counts[type]})`
                }
              />
            ))}
          </RowList>
        </Panel>
      )}
      {pair
        .filter(({audioUri, notes}) => audioUri || notes)
        .map(({id, date, audioUri, audioDurationMs, notes}) => (
          <Fragment key={id}>
            <SectionHeading title={formatFullDate(date)} />
            {audioUri !== null && (
              <PlayerBar
                fileName={audioUri}
                durationMs={audioDurationMs}
                labelSuffix={formatFullDate(date)}
              />
            )}
            {notes ? (
              <Panel>
                <AppText selectable>{notes}</AppText>
              </Panel>
            ) : null}
          </Fragment>
        ))}
      <SeverityGuide />
    </>
  );
}

const styles = StyleSheet.create({
  change: {justifyContent: 'center', paddingTop: spacing.md},
});
