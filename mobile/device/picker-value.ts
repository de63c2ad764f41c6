import { lightFormat } from 'date-fns/lightFormat';

type PickerMode = 'time' | 'date';

/** Values are HH:mm for a time and yyyy-MM-dd for a date. */
export interface PickerProps {
  mode: PickerMode;
  title: string;
  value: string;
  earliest?: string;
  onPick: (value: string) => void;
  onDismiss: () => void;
}

const A_DAY_WITH_NO_CLOCK_CHANGE = '2024-01-15';

/** The native pickers work in the phone's own zone, so a value goes in and out as local time. */
export function toPickerDate(mode: PickerMode, value: string): Date {
  return new Date(
    mode === 'time' ? `${A_DAY_WITH_NO_CLOCK_CHANGE}T${value}:00` : `${value}T00:00:00`,
  );
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  return lightFormat(date, mode === 'time' ? 'HH:mm' : 'yyyy-MM-dd');
}
