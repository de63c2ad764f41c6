import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** Follows the label, such as the chevron of a chip that opens a sheet. */
  icon?: IconName;
}

export function FilterChip({ label, selected, onPress, icon }: FilterChipProps): ReactNode {
  const color = selected ? 'on-action' : 'soft';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-3.5 ${selected ? 'bg-action' : 'bg-well'}`}
      >
        <Text variant="label" weight="bold" color={color}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}
