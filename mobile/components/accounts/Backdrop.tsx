import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The page behind the signed-out screens, with two soft discs off its edges. */
export function Backdrop({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 bg-page">
      <View className="absolute inset-0 overflow-hidden">
        <View className="absolute -start-24 -top-24 h-[300px] w-[300px] rounded-full bg-accent/10" />
        <View className="absolute -end-48 top-[39%] h-[280px] w-[280px] rounded-full bg-accent/10" />
      </View>
      {children}
    </View>
  );
}
