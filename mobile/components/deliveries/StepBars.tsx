import type { Delivery } from '@warraq/domain/delivery';
import { timelineOf } from '@warraq/domain/delivery-timeline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The timeline at a glance. The chip beside it says the same in words. */
export function StepBars({ delivery }: { delivery: Delivery }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {timelineOf(delivery).map(({ status, reached }) => (
        <View
          key={status}
          className={`h-1 flex-1 rounded-full ${reached ? 'bg-accent' : 'bg-well'}`}
        />
      ))}
    </View>
  );
}
