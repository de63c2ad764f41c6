import type { ReactNode } from 'react';
import { View } from 'react-native';

import { leftToRight } from '../../i18n/left-to-right';
import { Text } from './Text';

const MOST_SHOWN = 99;

/** Draws nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-badge px-1">
      <Text
        variant="tiny"
        weight="bold"
        color="on-badge"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {count > MOST_SHOWN ? leftToRight(`${MOST_SHOWN}+`) : count}
      </Text>
    </View>
  );
}
