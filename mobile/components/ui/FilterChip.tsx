import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, selected, onPress }: FilterChipProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-8 min-w-11 items-center justify-center rounded-full px-2.5 ${selected ? 'bg-action' : 'bg-well'}`}
      >
        <Text variant="label" color={selected ? 'on-action' : 'soft'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
