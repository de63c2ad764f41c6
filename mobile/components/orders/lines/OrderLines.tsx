import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMenu } from '../../../hooks/useMenu';
import { useLocale } from '../../../i18n/useLocale';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { isBeingPicked, isCalledOff, isUnprepared } from '../order-standing';
import { groupLines } from './group-lines';
import { LinesHeading } from './LinesHeading';
import { OrderLine } from './OrderLine';

export function OrderLines({ order }: { order: Order }): ReactNode {
  const locale = useLocale();
  const { menu } = useMenu();
  const groups = groupLines(order.items, menu, locale);

  return (
    <View className="-mt-2.5">
      <LinesHeading order={order} />
      <Card flush>
        {groups.map(({ id, title, lines }) => (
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
