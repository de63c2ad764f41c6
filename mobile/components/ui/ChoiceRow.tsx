import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
}

/** One of a sheet's choices. */
export function ChoiceRow({ label, detail, icon, selected, onPress }: ChoiceRowProps): ReactNode {
  const color = selected ? 'green' : 'quiet';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={selected}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-row border px-3.5 py-2 active:opacity-70 ${selected ? 'border-green bg-green-tint' : 'border-line'}`}
    >
      {icon && <Icon name={icon} color={color} />}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color={color}>
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={selected ? 'green' : 'outline'}
      />
    </Pressable>
  );
}
