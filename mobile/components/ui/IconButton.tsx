import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { shadows } from '../../theme/tokens';
import type { ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

const variants = {
  well: { ground: 'rounded-tile bg-well', color: 'ink' },
  card: { ground: 'rounded-tile border border-line bg-card', color: 'ink' },
  tinted: { ground: 'rounded-tile bg-green-tint', color: 'green' },
  danger: { ground: 'rounded-tile bg-red-tint', color: 'red' },
  plain: { ground: 'rounded-tile', color: 'soft' },
  floating: { ground: 'rounded-full bg-surface', color: 'ink' },
} satisfies Record<string, { ground: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  color?: ColorName;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'well',
  color,
  busy = false,
  disabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const iconColor = color ?? variants[variant].color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${variants[variant].ground} ${disabled ? 'opacity-40' : ''}`}
      style={variant === 'floating' ? shadows.floating : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={22} color={iconColor} />
      )}
    </Pressable>
  );
}
