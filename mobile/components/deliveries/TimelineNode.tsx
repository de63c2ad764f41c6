import type { DeliveryStatus } from '@warraq/domain/delivery';
import type { TimelineStep } from '@warraq/domain/delivery-timeline';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';

interface Fill {
  ground: string;
  icon: IconName;
}

const usualFill: Fill = { ground: 'bg-action', icon: 'checkmark' };
const endingFills: Partial<Record<DeliveryStatus, Fill>> = {
  cancelled: { ground: 'bg-grey', icon: 'close' },
  failed: { ground: 'bg-red', icon: 'alert' },
};

/** A hollow ring that fills as its step is reached. One reached before it was shown does not animate. */
export function TimelineNode({ status, reached }: Omit<TimelineStep, 'at'>): ReactNode {
  const { ground, icon } = endingFills[status] ?? usualFill;
  const scale = useSharedValue(reached ? 1 : 0.3);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (reached) scale.set(withSpring(1, motion.spring));
  }, [reached, scale]);

  if (!reached) return <View className="h-[26px] w-[26px] rounded-full border-2 border-line" />;
  return (
    <Animated.View style={growing}>
      <View className={`h-[26px] w-[26px] items-center justify-center rounded-full ${ground}`}>
        <Icon name={icon} size={15} color="on-action" />
      </View>
    </Animated.View>
  );
}
