import type { Delivery } from '@warraq/domain/delivery';
import { timelineOf } from '@warraq/domain/delivery-timeline';
import type { TimelineStep } from '@warraq/domain/delivery-timeline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/ui/useNow';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';
import { TimelineNode } from './TimelineNode';

export function StepTimeline({ delivery }: { delivery: Delivery }): ReactNode {
  const now = useNow(60);
  const steps = timelineOf(delivery);
  return (
    <View>
      {steps.map((step, index) => (
        <Step key={step.status} step={step} next={steps[index + 1]} now={now} />
      ))}
    </View>
  );
}

interface StepProps {
  step: TimelineStep;
  next: TimelineStep | undefined;
  now: Date;
}

function Step({ step, next, now }: StepProps): ReactNode {
  const { t, format } = useLocale();
  const { status, reached, at } = step;
  const name = t(`deliveries.state.${status}`);
  const time = at && format.recentTime(at, now);
  const spokenTime = time ?? t(reached ? 'common.done' : 'deliveries.stepToCome');

  return (
    <View accessible aria-label={`${name}: ${spokenTime}`} className="flex-row gap-3">
      <View className="items-center">
        <TimelineNode status={status} reached={reached} />
        {next && (
          <View
            className={`min-h-2 w-0.5 grow rounded-full ${next.reached ? 'bg-action' : 'bg-line'}`}
          />
        )}
      </View>
      <View className="min-h-7 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-3 self-start">
        <Text variant="strong" color={reached ? 'ink' : 'quiet'}>
          {name}
        </Text>
        {time !== null && (
          <Text variant="detail" color="quiet">
            {time}
          </Text>
        )}
      </View>
    </View>
  );
}
