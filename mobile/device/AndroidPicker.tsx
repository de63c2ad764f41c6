import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { fromPickerDate, toPickerDate, type PickerProps } from './picker-value';

/** Android's picker is a system dialog, so there is nothing to draw. */
export function AndroidPicker({ mode, value, earliest, onPick, onDismiss }: PickerProps): null {
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      minimumDate: earliest ? toPickerDate(mode, earliest) : undefined,
      is24Hour: false,
      onValueChange: (_event, date) => pick(fromPickerDate(mode, date)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, earliest]);

  return null;
}
