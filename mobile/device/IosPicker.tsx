import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { useLocale } from '../i18n/useLocale';
import { useTheme } from '../theme/useTheme';
import { fromPickerDate, toPickerDate, type PickerProps } from './picker-value';
import { PickerSheet, type PickerInputProps } from './PickerSheet';

// Twelve hours, Latin digits and Iraq's months, like the rest of the app.
const WHEEL_LOCALES = { ar: 'ar_IQ@numbers=latn', en: 'en_US' };

function Wheel({ mode, title, value, earliest, onChange }: PickerInputProps): ReactNode {
  const { language } = useLocale();
  const { scheme } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={title}
      mode={mode}
      display="spinner"
      locale={WHEEL_LOCALES[language]}
      themeVariant={scheme}
      style={{ alignSelf: 'center' }}
      value={toPickerDate(mode, value)}
      minimumDate={earliest ? toPickerDate(mode, earliest) : undefined}
      onValueChange={(_event, date) => onChange(fromPickerDate(mode, date))}
    />
  );
}

export function IosPicker(props: PickerProps): ReactNode {
  return <PickerSheet {...props} Input={Wheel} />;
}
