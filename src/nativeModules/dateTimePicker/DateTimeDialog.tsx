import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import type {DateTimePickerProps} from '@services/types';

/** Android's dialog. It opens once, so a re-render does not reset the selection. */
export function DateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const confirmValue = useEffectEvent(onConfirm);
  const dismissDialog = useEffectEvent(onDismiss);
  const getInitialOptions = useEffectEvent(() => ({
    value,
    minimumDate,
    maximumDate,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => dismissDialog(),
      // Without onError a dialog that fails to open would stay mounted.
      onError: () => dismissDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
