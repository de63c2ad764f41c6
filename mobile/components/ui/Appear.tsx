import { useEffect } from 'react';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme/tokens';

interface AppearProps {
  /** How far below its place the content starts; negative for above. */
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its children in as they mount. */
export function Appear({ rise = 0, style, children }: AppearProps): ReactNode {
  const progress = useSharedValue(0);
  const entrance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { ...motion.glide, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return <Animated.View style={[style, entrance]}>{children}</Animated.View>;
}
