import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { useLanguage } from '../hooks/usePreferences';
import { useTheme } from '../theme/useTheme';
import type { TimePickerProps } from './device';
import { fromPickerDate, toPickerDate } from './picker-time';
import { TimeSheet, type TimeInputProps } from './TimeSheet';

// Both give twelve hours in Latin digits, like the rest of the app.
const WHEEL_LOCALES = { ar: 'ar_IQ@numbers=latn', en: 'en_US' };

function Wheel({ label, time, onChange }: TimeInputProps): ReactNode {
  const language = useLanguage();
  const { scheme } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      locale={WHEEL_LOCALES[language]}
      themeVariant={scheme}
      style={{ alignSelf: 'center' }}
      value={toPickerDate(time)}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
    />
  );
}

export function IosTimePicker(props: TimePickerProps): ReactNode {
  return <TimeSheet {...props} Input={Wheel} />;
}
