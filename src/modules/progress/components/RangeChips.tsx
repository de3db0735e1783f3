import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {ChoiceChips} from '@components/fields/ChoiceChips';
import {progressStrings as strings} from '@locales/progress';
import {PROGRESS_RANGES, type ProgressRange} from '../types';

interface RangeChipsProps {
  value: ProgressRange | null;
  onChange: (range: ProgressRange) => void;
  style?: StyleProp<ViewStyle>;
}

export function RangeChips(props: RangeChipsProps): ReactNode {
  return (
    <ChoiceChips
      label={strings.range}
      isLabelHidden
      options={PROGRESS_RANGES}
      getOptionLabel={range => strings.ranges[range]}
      {...props}
    />
  );
}
