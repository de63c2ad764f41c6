import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AndroidPicker } from './AndroidPicker';
import type { DatePickerProps, TimePickerProps } from './device';
import { IosPicker } from './IosPicker';

const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

export function TimePicker(props: TimePickerProps): ReactNode {
  return <Picker mode="time" {...props} />;
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return <Picker mode="date" {...props} />;
}
