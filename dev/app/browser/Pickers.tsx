import type { DatePickerProps, TimePickerProps } from '@warraq/mobile/device/device';
import { PickerSheet, type PickerInputProps } from '@warraq/mobile/device/PickerSheet';
import type { ReactNode } from 'react';

function Input({ mode, title, value, earliest, onChange }: PickerInputProps): ReactNode {
  return (
    <input
      required
      type={mode}
      aria-label={title}
      min={earliest}
      defaultValue={value}
      onChange={({ target }) => onChange(target.validity.valid ? target.value : value)}
    />
  );
}

export function TimePicker(props: TimePickerProps): ReactNode {
  return <PickerSheet mode="time" Input={Input} {...props} />;
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return <PickerSheet mode="date" Input={Input} {...props} />;
}
