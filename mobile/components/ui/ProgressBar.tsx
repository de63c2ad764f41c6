import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** What a screen reader says. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 flex-row overflow-hidden rounded-full bg-well"
    >
      <View className="rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
