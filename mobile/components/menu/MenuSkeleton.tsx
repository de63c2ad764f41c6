import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../ui/RowGroup';
import { Skeleton } from '../ui/Skeleton';

const ROWS = 5;

export function MenuSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="my-1.5 h-4 w-32 rounded-full bg-well" />
      <RowGroup>
        {Array.from({ length: ROWS }, (_, index) => (
          <View key={index} className="flex-row gap-3 p-2.5">
            <View className="h-11 w-11 rounded-tile bg-well" />
            <View className="flex-1 justify-center gap-3">
              <View className="h-3.5 w-4/5 rounded-full bg-well" />
              <View className="h-3.5 w-1/3 rounded-full bg-well" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
