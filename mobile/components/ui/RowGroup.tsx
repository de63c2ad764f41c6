import { Children } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index === 0 ? '' : 'border-t border-line'}>{row}</View>
      ))}
    </Card>
  );
}
