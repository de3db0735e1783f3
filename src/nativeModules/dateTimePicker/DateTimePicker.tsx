import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import type {DateTimePickerProps} from '@services/types';
import {DateTimeDialog} from './DateTimeDialog';
import {DateTimeSheet} from './DateTimeSheet';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'ios' ? (
    <DateTimeSheet {...props} />
  ) : (
    <DateTimeDialog {...props} />
  );
}
