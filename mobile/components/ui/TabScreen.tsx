import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomClearanceContext } from '../../contexts/bottom-clearance';
import { ClearHeightContext } from '../../contexts/clear-height';
import { useTabBarFrame } from '../../hooks/ui/useTabBarFrame';
import { TabHeader } from './TabHeader';
import type { TabHeaderProps } from './TabHeader';
import { TabNotices } from './TabNotices';

interface TabScreenProps extends TabHeaderProps {
  /** Floats above the tab bar. */
  pinned?: ReactNode;
  /** A List or a ScrollBody, which end clear of the tab bar and of what is pinned. */
  children: ReactNode;
}

export function TabScreen({ pinned, children, ...header }: TabScreenProps): ReactNode {
  const tabBar = useTabBarFrame();
  const [pinnedHeight, setPinnedHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const clearance = tabBar.top + (pinned ? pinnedHeight : 0);

  return (
    <View className="flex-1 bg-page">
      <TabHeader {...header} />
      <TabNotices />
      <BottomClearanceContext value={clearance}>
        <View
          className="flex-1"
          onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
        >
          <ClearHeightContext value={bodyHeight - clearance}>{children}</ClearHeightContext>
        </View>
      </BottomClearanceContext>
      {pinned ? (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 pb-3"
          style={{ bottom: tabBar.top }}
          onLayout={({ nativeEvent }) => setPinnedHeight(nativeEvent.layout.height)}
        >
          {pinned}
        </View>
      ) : null}
    </View>
  );
}
