import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShop } from '../../hooks/useShop';
import { OfflineBar } from './OfflineBar';
import { ShopStatusBanner } from './ShopStatusBanner';

/** What every tab says under its header. */
export function TabNotices(): ReactNode {
  const { status } = useShop();
  return (
    <>
      <OfflineBar />
      {status !== 'approved' && (
        <View className="px-4 pt-3">
          <ShopStatusBanner />
        </View>
      )}
    </>
  );
}
