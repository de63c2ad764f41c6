import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface FactRowProps {
  label: string;
  value: string;
  /** The line that the others add up to. */
  total?: boolean;
}

export function FactRow({ label, value, total = false }: FactRowProps): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text
        variant={total ? 'subheading' : 'body'}
        color={total ? 'ink' : 'quiet'}
        className="grow"
      >
        {label}
      </Text>
      <Text variant={total ? 'heading' : 'strong'} color={total ? 'action' : 'ink'}>
        {value}
      </Text>
    </View>
  );
}
