import type { Order } from '@warraq/domain/order';
import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMenu } from '../../../hooks/useMenu';
import { useLocale } from '../../../i18n/useLocale';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { isBeingPicked, isCalledOff, isUnprepared } from '../order-standing';
import { firstLines, groupLines } from './group-lines';
import { LinesHeading } from './LinesHeading';
import { OrderLine } from './OrderLine';

// More than a screen holds. A long order opens with these, and gets the rest a moment later.
const FIRST_LINES = 15;

export function OrderLines({ order }: { order: Order }): ReactNode {
  const locale = useLocale();
  const { menu } = useMenu();
  const groups = groupLines(order.items, menu, locale);
  const { length } = order.items;
  const drawnLines = useDeferredValue(length, Math.min(length, FIRST_LINES));

  return (
    <View className="-mt-2.5">
      <LinesHeading order={order} />
      <Card flush>
        {firstLines(groups, drawnLines).map(({ id, title, lines }) => (
          <View key={id}>
            {groups.length > 1 && (
              <Text
                role="heading"
                variant="caption"
                weight="bold"
                color="soft"
                className="bg-well px-3 py-0.5"
              >
                {title}
              </Text>
            )}
            {lines.map((line, place) => (
              <OrderLine
                key={line.index}
                {...line}
                orderId={order.id}
                isFirst={place === 0}
                canTick={isBeingPicked(order)}
                canPrint={!isCalledOff(order)}
                needsStock={isUnprepared(order)}
              />
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}
