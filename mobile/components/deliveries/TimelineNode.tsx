import type { TimelineStep } from '@warraq/domain/delivery-timeline';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { stateLooks } from './delivery-state';

/** A hollow ring that fills as its step is reached. One reached before it was shown does not animate. */
export function TimelineNode({ status, reached }: Omit<TimelineStep, 'at'>): ReactNode {
  const look = stateLooks[status];
  const scale = useSharedValue(reached ? 1 : 0.3);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (reached) scale.set(withSpring(1, motion.spring));
  }, [reached, scale]);

  return reached ? (
    <Animated.View style={growing}>
      <IconTile round size={28} {...look} />
    </Animated.View>
  ) : (
    <View className="h-7 w-7 items-center justify-center rounded-full border border-line">
      <Icon name={look.icon} size={13} color="outline" />
    </View>
  );
}
