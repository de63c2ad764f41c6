import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface TickBoxProps {
  /** Shown beside the box, unless there are children. Screen readers say it either way. */
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  disabled?: boolean;
  /** The rest of a row, all of which then ticks the box. */
  children?: ReactNode;
  className?: string;
}

export function TickBox({
  label,
  ticked,
  onChange,
  disabled = false,
  children,
  className = '',
}: TickBoxProps): ReactNode {
  const look = ticked ? 'bg-action' : 'border-2 border-outline';
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      disabled={disabled}
      onPress={() => onChange(!ticked)}
      className={`min-h-11 min-w-11 flex-row items-center gap-2.5 active:opacity-70 ${className}`}
    >
      <View
        className={`h-[26px] w-[26px] items-center justify-center rounded-lg ${look} ${disabled ? 'opacity-40' : ''}`}
      >
        {ticked && <Icon name="checkmark" size={18} color="on-action" />}
      </View>
      {children ?? (
        <Text color={disabled ? 'quiet' : 'ink'} className="flex-1">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
