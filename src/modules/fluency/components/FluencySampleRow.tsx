import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '@components/Badge';
import {Figure} from '@components/Figure';
import {ListRow} from '@components/ListRow';
import {Row} from '@components/Row';
import {formatClock, formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {fluencyStrings as strings} from '@locales/fluency';
import {spacing} from '@styles/tokens';
import {formatRate} from '../helpers/metrics';
import type {FluencySample} from '../types';
import {SeverityBadge} from './SeverityBadge';

interface FluencySampleRowProps {
  sample: FluencySample;
  onPress: () => void;
}

export function FluencySampleRow({
  sample,
  onPress,
}: FluencySampleRowProps): ReactNode {
  const date = formatFullDate(sample.date);
  const pctSld = formatRate(sample.pctSLD);
  return (
    <ListRow
      title={date}
      subtitle={joinDetails([
        strings.wordTotal(sample.wordCount),
        strings.list.disfluencyRate(formatRate(sample.per100)),
      ])}
      trailing={
        <Figure value={pctSld} caption={strings.pctSld} isRightAligned />
      }
      accessibilityLabel={[
        date,
        strings.sldValue(pctSld),
        strings.severities[sample.severity],
      ].join(', ')}
      onPress={onPress}>
      <Row gap="xs" isWrapping style={styles.badges}>
        <SeverityBadge severity={sample.severity} />
        {sample.audioUri !== null && (
          <Badge
            icon="microphone"
            label={
              sample.audioDurationMs === undefined
                ? strings.recorder.recording
                : formatClock(sample.audioDurationMs)
            }
          />
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: {marginTop: spacing.xs},
});
