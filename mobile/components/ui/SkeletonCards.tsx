import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface SkeletonCardsProps {
  count?: number;
  /** As low as a list's rows. */
  compact?: boolean;
}

export function SkeletonCards({ count = 3, compact = false }: SkeletonCardsProps): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <View className="h-10 w-10 rounded-tile bg-well" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-well" />
              <View className="h-3 w-2/5 rounded-full bg-well" />
            </View>
            <View className="h-6 w-16 rounded-full bg-well" />
          </View>
          {!compact && <View className="h-16 rounded-tile bg-well" />}
        </Card>
      ))}
    </Skeleton>
  );
}
