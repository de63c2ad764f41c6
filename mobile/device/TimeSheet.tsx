import { useState, type ComponentType, type ReactNode } from 'react';

import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useLocale } from '../i18n/useLocale';
import type { TimePickerProps } from './device';

export interface TimeInputProps {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

interface TimeSheetProps extends TimePickerProps {
  Input: ComponentType<TimeInputProps>;
}

/** Makes a picker of an input that has no dialog of its own. Nothing is picked until Done. */
export function TimeSheet({ title, value, onPick, onDismiss, Input }: TimeSheetProps): ReactNode {
  const { t } = useLocale();
  const [time, setTime] = useState(value);
  return (
    <Sheet
      title={title}
      icon="time-outline"
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onPick(time)} />}
    >
      <Input label={title} time={time} onChange={setTime} />
    </Sheet>
  );
}
