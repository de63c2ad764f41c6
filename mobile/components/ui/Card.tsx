import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. */
  onPress?: () => void;
  /** Replaces the card's own text for screen readers. */
  spokenLabel?: string;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  className?: string;
}

export function Card({
  children,
  onPress,
  spokenLabel,
  flush = false,
  className = '',
}: CardProps): ReactNode {
  const look = `rounded-card border border-line bg-card ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className={`active:opacity-70 ${look}`}
    >
      {children}
    </Pressable>
  );
}
