import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useLocale } from '../../i18n/useLocale';
import { motion, shadows } from '../../theme/tokens';
import { lightTap } from './haptics';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Stays grey when on, for a setting that is not in force yet. */
  muted?: boolean;
}

/** Drawn here because the system's switch follows the phone's direction and not the app's. */
export function Toggle({ label, value, onChange, muted = false }: ToggleProps): ReactNode {
  const { direction } = useLocale();
  const travel = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? travel : 0, motion.spring) }],
  }));

  function toggle(): void {
    lightTap();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}

      onPress={toggle}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`w-[52px] flex-row rounded-full p-[3px] ${value && !muted ? 'bg-accent' : 'bg-outline'}`}
      >
        <Animated.View style={slide}>
          <View className="h-[26px] w-[26px] rounded-full bg-on-hero" style={shadows.raised} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
