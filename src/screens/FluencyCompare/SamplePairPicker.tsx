import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SelectField} from '@components/fields/SelectField';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {Row} from '@components/Row';
import {formatFullDate, formatTimeOfDay} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {fluencyStrings as strings} from '@locales/fluency';
import {
  formatRate,
  type FluencySample,
  type SamplePair,
} from '@modules/fluency';

const SIDES = [
  {label: strings.compare.earlier, index: 0, otherIndex: 1},
  {label: strings.compare.later, index: 1, otherIndex: 0},
] as const;

interface SamplePairPickerProps {
  samples: FluencySample[];
  pair: SamplePair;
  onChange: (sampleIds: string[]) => void;
}

export function SamplePairPicker({
  samples,
  pair,
  onChange,
}: SamplePairPickerProps): ReactNode {
  const [openSide, setOpenSide] = useState<(typeof SIDES)[number]>();
  return (
    <Row isWrapping>
      {SIDES.map(side => (
        <SelectField
          key={side.label}
          label={side.label}
          valueText={formatFullDate(pair[side.index].date)}
          onPress={() => setOpenSide(side)}
          style={styles.field}
        />
      ))}
      {openSide && (
        <ActionSheet
          title={strings.compare.chooseSample}
          actions={samples
            .filter(sample => sample !== pair[openSide.otherIndex])
            .reverse()
            .map(sample => ({
              label: formatFullDate(sample.date),
              description: joinDetails([
                formatTimeOfDay(sample.date),
                strings.sldValue(formatRate(sample.pctSLD)),
              ]),
              isSelected: sample === pair[openSide.index],
              onPress: () =>
                onChange([sample.id, pair[openSide.otherIndex].id]),
            }))}
          onDismiss={() => setOpenSide(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexBasis: 136},
});
