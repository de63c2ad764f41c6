import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Skeleton } from '../ui/Skeleton';

export function OrderSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="gap-4">
        {Array.from({ length: 3 }, (_, line) => (
          <View key={line} className="flex-row items-center gap-3">
            <View className="h-9 w-9 rounded-tile bg-well" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-4/5 rounded-full bg-well" />
              <View className="h-3 w-2/5 rounded-full bg-well" />
            </View>
            <View className="h-3.5 w-12 rounded-full bg-well" />
          </View>
        ))}
        <Divider />
        <View className="h-5 w-32 self-end rounded-full bg-well" />
      </Card>
      <Card className="gap-3">
        <View className="h-4 w-2/5 rounded-full bg-well" />
        <View className="h-3 w-3/5 rounded-full bg-well" />
        <View className="h-32 rounded-row bg-well" />
      </Card>
    </Skeleton>
  );
}
