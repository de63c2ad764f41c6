import { useState } from 'react';
import type { ReactNode } from 'react';

import { ChoiceRow } from '../ui/ChoiceRow';
import type { IconName } from '../ui/Icon';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';

interface ChoiceSettingProps<Value> {
  icon: IconName;
  title: string;
  /** Under the sheet's title. */
  note: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows its choice, and opens a sheet of the others. */
export function ChoiceSetting<Value extends string>({
  icon,
  title,
  note,
  options,
  value,
  onChange,
}: ChoiceSettingProps<Value>): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(choice: Value): void {
    setChoosing(false);
    onChange(choice);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={chosen?.label}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        icon={icon}
        title={title}
        subtitle={note}
        onClose={() => setChoosing(false)}
      >
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            icon={option.icon}
            label={option.label}
            selected={option === chosen}
            onPress={() => choose(option.value)}
          />
        ))}
      </Sheet>
    </>
  );
}
