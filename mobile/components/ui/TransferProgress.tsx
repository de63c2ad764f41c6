import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Takes a button's place while its file is on the way. */
export function TransferProgress({ label, fraction }: TransferProgressProps): ReactNode {
  return (
    <View className="min-h-11 justify-center gap-1.5">
      <View aria-hidden className="flex-row items-center gap-3">
        <Text variant="label" color="soft" className="flex-1">
          {label}
        </Text>
        <Text variant="label" color="action">{`${Math.round(fraction * 100)}%`}</Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
