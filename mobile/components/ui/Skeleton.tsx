import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLocale } from '../../i18n/useLocale';

/** Shimmers its children: `bg-well` bars in the shape of the content on its way. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={shimmer}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}
