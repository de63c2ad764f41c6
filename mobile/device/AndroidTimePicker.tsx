import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { TimePickerProps } from './device';
import { fromPickerDate, toPickerDate } from './picker-time';

/** Android's picker is a system dialog, so there is nothing to draw. */
export function AndroidTimePicker({ value, onPick, onDismiss }: TimePickerProps): null {
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(value),
      is24Hour: false,
      onValueChange: (_event, date) => pick(fromPickerDate(date)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [value]);

  return null;
}
