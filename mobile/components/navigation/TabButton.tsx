import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import { motion } from '../../theme/tokens';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { TabName } from './tabs';

interface TabButtonProps {
  name: TabName;
  icon: IconName;
  badge: number;
  selected: boolean;
  onOpen: (name: TabName) => void;
}

export function TabButton({ name, icon, badge, selected, onOpen }: TabButtonProps): ReactNode {
  const color = selected ? 'green' : 'quiet';
  const { t, language } = useLocale();
  const label = t(`${name}.title`);
  // The English labels would touch each other.
  const isTight = useIsNarrow() && language === 'en';
  const pill = useAnimatedStyle(() => ({
    opacity: withTiming(selected ? 1 : 0, motion.glide),
    transform: [{ scaleX: withSpring(selected ? 1 : 0.4, motion.spring) }],
  }));

  return (
    <Pressable
      role="tab"
      aria-label={label}
      // Given undefined, Android would go on saying the last count.
      aria-valuetext={badge > 0 ? String(badge) : ''}
      aria-selected={selected}
      // Five labels leave no room to grow, so iOS shows a large one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onOpen(name)}
      className="shrink grow items-center justify-center gap-0.5 active:opacity-60"
    >
      <View className="h-[30px] w-12 items-center justify-center">
        <Animated.View style={[StyleSheet.absoluteFill, pill]}>
          <View className="flex-1 rounded-full bg-green-tint" />
        </Animated.View>
        <Icon name={icon} size={22} color={color} />
        <View className="absolute -top-1 end-0.5">
          <CountBadge count={badge} />
        </View>
      </View>
      <Text
        variant="tiny"
        weight="medium"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={isTight && { letterSpacing: -0.4 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
