import { formatAmount } from '@warraq/domain/amount';
import { itemCount } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { isCalledOff } from './order-standing';
import { CardStanding } from './CardStanding';

interface OrderCardProps {
  order: Order;
  now: Date;
  /** For a search, which may have matched it. */
  showsPhone?: boolean;
  /** A button beside the part that opens the order. */
  action?: ReactNode;
}

export function OrderCard({ order, now, showsPhone = false, action }: OrderCardProps): ReactNode {
  const { t, format } = useLocale();
  const isNarrow = useIsNarrow();
  const total = isNarrow ? formatAmount(order.total) : format.money(order.total);
  const time = format.recentTime(order.endedAt ?? order.createdAt, now);

  return (
    <Card flush className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/order/${order.id}`)}
        className="flex-1 flex-row items-center gap-2 py-1.5 pe-1 ps-3 active:opacity-70"
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Text variant="strong" weight="bold">
              {format.orderNumber(order.number)}
            </Text>
            <Text variant="strong" numberOfLines={1} className="shrink">
              {order.customerName}
            </Text>
            {showsPhone && (
              <Text variant="caption" color="quiet" className="pe-2">
                {format.phone(order.customerPhone)}
              </Text>
            )}
          </View>
          <Text variant="caption" color="quiet">
            {time} · {t('orders.card.items', { count: itemCount(order) })} ·{' '}
            <Text variant="caption" weight="bold" color={isCalledOff(order) ? 'quiet' : 'action'}>
              {total}
            </Text>
          </Text>
          <CardStanding order={order} now={now} />
        </View>
        {order.status === 'new' && <ReviewCue />}
      </Pressable>
      {action}
    </Card>
  );
}

/** Only looks like a button: the whole card is the button. */
function ReviewCue(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="me-2 min-h-11 max-w-[36%] justify-center rounded-button bg-action px-2.5">
      <Text variant="label" weight="bold" color="on-action" className="text-center">
        {t('orders.card.review')}
      </Text>
    </View>
  );
}
