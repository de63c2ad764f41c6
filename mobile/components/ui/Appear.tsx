import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../../theme/tokens';

interface AppearProps {
  /** How far below its place the content starts; negative for above. */
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its children in as they mount. At rest they are visible, so a lost animation hides nothing. */
export function Appear({ rise = 0, style, children }: AppearProps): ReactNode {
  const isStill = useReducedMotion();
  const entrance = {
    animationName: { from: { opacity: 0, transform: [{ translateY: rise }] } },
    animationDuration: motion.glide.duration,
    animationTimingFunction: 'ease-out',
  } as const;
  return <Animated.View style={[style, !isStill && entrance]}>{children}</Animated.View>;
}
