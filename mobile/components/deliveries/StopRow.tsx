import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface StopRowProps {
  end: 'from' | 'to';
  name: string;
  address: string;
}

/** One end of a driver's trip. */
export function StopRow({ end, name, address }: StopRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      {end === 'from' ? (
        <IconTile icon="storefront-outline" tone="grey" size={34} />
      ) : (
        <IconTile icon="location" size={34} />
      )}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {address !== '' && (
          <Text variant="detail" color="quiet" numberOfLines={2}>
            {address}
          </Text>
        )}
      </View>
    </View>
  );
}
