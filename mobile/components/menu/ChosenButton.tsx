import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { tintClasses } from '../../theme/tints';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Look } from './product-looks';

interface ChosenButtonProps extends Look {
  /** What a screen reader says before the value. */
  label: string;
  value: string;
  onPress: () => void;
}

/** Shows a choice that is already made, and leads to changing it. It fills its share of a row. */
export function ChosenButton({ icon, tone, label, value, onPress }: ChosenButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      onPress={() => onPress()}
      className={`min-h-11 flex-1 flex-row items-center gap-1.5 rounded-tile px-2 active:opacity-70 ${tintClasses[tone]}`}
    >
      <Icon name={icon} size={16} color={tone} />
      <Text variant="label" color={tone} numberOfLines={2} className="flex-1">
        {value}
      </Text>
      <Icon name="chevron-down" size={14} color={tone} />
    </Pressable>
  );
}
