import { useState, type ComponentType, type ReactNode } from 'react';

import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useLocale } from '../i18n/useLocale';
import type { PickerProps } from './picker-value';

export interface PickerInputProps extends Omit<PickerProps, 'onPick' | 'onDismiss'> {
  onChange: (value: string) => void;
}

interface PickerSheetProps extends PickerProps {
  Input: ComponentType<PickerInputProps>;
}

/** Makes a picker of an input that has no dialog of its own. Nothing is picked until Done. */
export function PickerSheet({ Input, onPick, onDismiss, ...input }: PickerSheetProps): ReactNode {
  const { t } = useLocale();
  const [value, setValue] = useState(input.value);
  return (
    <Sheet
      title={input.title}
      icon={input.mode === 'time' ? 'time-outline' : 'calendar-outline'}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onPick(value)} />}
    >
      <Input {...input} value={value} onChange={setValue} />
    </Sheet>
  );
}
