import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useTabBarFrame } from '../../hooks/ui/useTabBarFrame';
import { useCounts } from '../../hooks/useCounts';
import { useUnreadCount } from '../../hooks/useNotifications';
import { shadows } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { TabList } from '../ui/TabList';
import { TabButton } from './TabButton';
import { tabs } from './tabs';
import type { TabName } from './tabs';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const counts = { ...useCounts(), unreadNotifications: useUnreadCount() };
  const { colors } = useTheme();
  const { bottom, height, top } = useTabBarFrame();
  const isNarrow = useIsNarrow();
  const current = state.routes[state.index]?.name;
  const open = (name: TabName): void => navigation.navigate(name);

  return (
    <>
      <LinearGradient
        pointerEvents="none"
        colors={[`${colors.page}00`, colors.page]}
        locations={[0, 0.7]}
        style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: top }}
      />
      <TabList
        className={`absolute flex-row rounded-bar ${isNarrow ? 'inset-x-0.5 pe-2 ps-1' : 'inset-x-2.5 px-2.5'}`}
        style={[shadows.floating, { bottom, height }]}
      >
        <Glass />
        {tabs
          .filter(({ name }) => state.routeNames.includes(name))
          .map(({ name, icon, count }) => (
            <TabButton
              key={name}
              name={name}
              icon={name === current ? icon : `${icon}-outline`}
              badge={count ? counts[count] : 0}
              selected={name === current}
              onOpen={open}
            />
          ))}
      </TabList>
    </>
  );
}

/** Blurring costs a cheap Android phone too much, so there the bar is nearly opaque. */
function Glass(): ReactNode {
  const { scheme } = useTheme();
  const blurs = Platform.OS === 'ios';
  return (
    <View className="absolute inset-0 overflow-hidden rounded-bar border border-line">
      {blurs && <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />}
      <View className={`flex-1 ${blurs ? 'bg-surface/80' : 'bg-surface/[0.98]'}`} />
    </View>
  );
}
