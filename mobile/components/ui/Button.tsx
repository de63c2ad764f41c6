import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { ground: 'bg-action', color: 'on-action' },
  secondary: { ground: 'border border-line bg-card', color: 'ink' },
  tinted: { ground: 'bg-green-tint', color: 'green' },
  danger: { ground: 'bg-red-tint', color: 'red' },
  plain: { ground: 'bg-transparent', color: 'action' },
} satisfies Record<string, { ground: string; color: ColorName }>;

/** What a banner, an empty state or the like offers to do next. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof variants;
  /** 44 points high instead of 54. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say enough. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  small = false,
  busy = false,
  disabled = false,
  spokenLabel,
  className = '',
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = disabled ? 'quiet' : variants[variant].color;
  const ground = disabled && variant !== 'plain' ? 'bg-well' : variants[variant].ground;
  const height = small ? 'min-h-11' : 'min-h-[54px]';

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button px-4 py-1 active:opacity-70 ${height} ${ground} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={small ? 18 : 20} color={color} />}
      <Text
        variant={small ? 'strong' : 'subheading'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
