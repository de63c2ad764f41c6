import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarFrame } from '../../hooks/ui/useTabBarFrame';
import { OfflineBar } from '../ui/OfflineBar';

/** The frame of a tab that starts with a hero under the status bar, in place of a header. */
export function HeroScroll({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBar = useTabBarFrame();
  const isFocused = useIsFocused();
  const [scrolled, setScrolled] = useState(false);

  return (
    <View className="flex-1 bg-page">
      {isFocused && <StatusBar style="light" />}
      {/* These keep the light status bar readable when the hero is pushed down or scrolled away. */}
      <View className="absolute inset-x-0 bg-hero" style={{ height: insets.top }} />
      <View
        className={`z-10 ${scrolled ? 'bg-hero' : 'bg-hero/0'}`}
        style={{ paddingTop: insets.top }}
      >
        <OfflineBar />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        style={{ marginTop: -insets.top }}
        contentContainerStyle={{ paddingBottom: tabBar.top + 16 }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
