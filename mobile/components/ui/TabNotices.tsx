import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AlertSetupBanner } from '../alerts/AlertSetupBanner';
import { ShopStatusBanner } from '../shop/ShopStatusBanner';
import { OfflineBar } from './OfflineBar';

/** What every tab says under its header. Long banners in large text scroll, to leave the tab room. */
export function TabNotices(): ReactNode {
  const isLargeText = useWindowDimensions().fontScale > 1.3;
  return (
    <>
      <OfflineBar />
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        className={`shrink-0 grow-0 ${isLargeText ? 'max-h-[18%]' : 'max-h-56'}`}
        contentContainerClassName="gap-3 px-4"
      >
        {/* Puts a gap above the first banner, and none when there is no banner. */}
        <View />
        <ShopStatusBanner />
        <AlertSetupBanner />
      </ScrollView>
    </>
  );
}
