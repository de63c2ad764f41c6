import type { TimePickerProps } from '@warraq/mobile/device/device';
import { TimeSheet, type TimeInputProps } from '@warraq/mobile/device/TimeSheet';
import type { ReactNode } from 'react';

function TimeInput({ label, time, onChange }: TimeInputProps): ReactNode {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      // The value is empty while a time is half typed.
      onChange={(event) => onChange(event.target.value || time)}
    />
  );
}

export function BrowserTimePicker(props: TimePickerProps): ReactNode {
  return <TimeSheet {...props} Input={TimeInput} />;
}
