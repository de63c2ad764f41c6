import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A sunken panel of facts inside a card or a sheet. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-2 rounded-tile bg-page p-3">{children}</View>;
}
