import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <View className="h-12 w-12 rounded-tile bg-well" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-well" />
              <View className="h-3 w-2/5 rounded-full bg-well" />
            </View>
            <View className="h-6 w-16 rounded-full bg-well" />
          </View>
          <View className="h-16 rounded-tile bg-well" />
        </Card>
      ))}
    </Skeleton>
  );
}
