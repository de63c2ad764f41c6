import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { useLocale } from '../../i18n/useLocale';
import { motion, shadows } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { TabList } from './TabList';
import { Text } from './Text';

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const { direction } = useLocale();
  const index = options.findIndex((option) => option.value === value);
  const position = useDerivedValue(() => withSpring(index, motion.spring));
  // Transforms do not mirror by themselves.
  const step = direction === 'rtl' ? -100 : 100;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * step}%` }],
  }));

  return (
    <TabList className="flex-row rounded-button bg-well px-[3px]">
      <View className="absolute inset-[3px] flex-row">
        <Animated.View style={[{ width: `${100 / options.length}%` }, slide]}>
          <View className="flex-1 rounded-tile bg-thumb" style={shadows.raised} />
        </Animated.View>
      </View>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 p-1 active:opacity-60"
        >
          <Text
            variant="label"
            color={option.value === value ? 'action' : 'soft'}
            maxFontSizeMultiplier={1.5}
            className="shrink text-center"
          >
            {option.label}
          </Text>
          <CountBadge count={option.badge ?? 0} />
        </Pressable>
      ))}
    </TabList>
  );
}
