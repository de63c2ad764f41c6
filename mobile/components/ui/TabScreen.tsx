import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomClearanceContext } from '../../contexts/bottom-clearance';
import { ClearHeightContext } from '../../contexts/clear-height';
import { ListLeadContext } from '../../contexts/list-lead';
import { useTabBarFrame } from '../../hooks/ui/useTabBarFrame';
import { AlertSetupBanner } from '../alerts/AlertSetupBanner';
import { ShopStatusBanner } from '../shop/ShopStatusBanner';
import { OfflineBar } from './OfflineBar';
import { TabHeader } from './TabHeader';
import type { TabHeaderProps } from './TabHeader';

interface TabScreenProps extends TabHeaderProps {
  /** The tab's own banners and filter chips. They scroll away with the list. */
  lead?: ReactNode;
  /** Stays in its own room between the list and the tab bar. */
  pinned?: ReactNode;
  /** A List or a ScrollBody, which start with the lead and end clear of the tab bar. */
  children: ReactNode;
}

export function TabScreen({ lead, pinned, children, ...header }: TabScreenProps): ReactNode {
  const tabBar = useTabBarFrame();
  const [leadHeight, setLeadHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const clearance = pinned ? 0 : tabBar.top;

  const wholeLead = (
    <View
      className="gap-2 px-4 py-1.5"
      onLayout={({ nativeEvent }) => setLeadHeight(nativeEvent.layout.height)}
    >
      <ShopStatusBanner />
      <AlertSetupBanner />
      {lead}
    </View>
  );

  return (
    <View className="flex-1 bg-page">
      <TabHeader {...header} />
      <OfflineBar />
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
      >
        <BottomClearanceContext value={clearance}>
          <ClearHeightContext value={bodyHeight - leadHeight - clearance}>
            <ListLeadContext value={wholeLead}>{children}</ListLeadContext>
          </ClearHeightContext>
        </BottomClearanceContext>
      </View>
      {pinned ? (
        <View className="px-4 py-2" style={{ marginBottom: tabBar.top }}>
          {pinned}
        </View>
      ) : null}
    </View>
  );
}
