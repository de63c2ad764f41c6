import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '../../theme/tokens';

/** Lies over a map, with its point on the centre. The white rim shows on light and dark maps. */
export function CentrePin({ refused = false }: { refused?: boolean }): ReactNode {
  const fill = refused ? 'bg-badge' : 'bg-action';
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0 h-1/2 items-center justify-end">
      <View className="absolute -bottom-1 h-2 w-4 rounded-full bg-scrim/25" />
      <View
        className={`h-8 w-8 items-center justify-center rounded-full border-2 border-on-hero ${fill}`}
        style={shadows.raised}
      >
        <View className="h-2.5 w-2.5 rounded-full bg-on-action" />
      </View>
      <View className={`-mt-0.5 h-3.5 w-[3px] rounded-b-full ${fill}`} />
    </View>
  );
}
