import { itemCount } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageKey } from '../../i18n/translate';
import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { IconTile } from '../ui/IconTile';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import { isCalledOff } from './order-standing';
import { OrderStatusChip } from './OrderStatusChip';
import { statusLooks } from './status-looks';

interface OrderCardProps {
  order: Order;
  now: Date;
  /** For a search, which may have matched it. */
  showsPhone?: boolean;
}

function whoCarries({ status, deliveryMode }: Order): MessageKey | null {
  if (status === 'ready' && deliveryMode === 'driver') return 'orders.card.driverComing';
  if (status !== 'out_for_delivery') return null;
  return deliveryMode === 'driver' ? 'orders.card.withDriver' : 'orders.card.withYou';
}

export function OrderCard({ order, now, showsPhone = false }: OrderCardProps): ReactNode {
  const { t, format } = useLocale();
  const { id, status, items, createdAt } = order;
  const placed = format.recentTime(createdAt, now);
  const products = items.filter(({ printJob }) => !printJob);
  // The Print chip stands for the files, unless they are all that there is.
  const named = products.length > 0 ? products : items;
  const carrier = whoCarries(order);

  return (
    <Card onPress={() => router.navigate(`/order/${id}`)} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="receipt-outline" tone={statusLooks[status].tone} size={48} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="subheading">
              {t('orders.numbered', { number: format.orderNumber(order.number) })}
            </Text>
            <OrderStatusChip order={order} now={now} />
          </View>
          <Text variant="detail" color="quiet">
            {placed} · {t('orders.card.items', { count: itemCount(order) })}
          </Text>
        </View>
      </View>

      <Inset>
        <IconLine
          icon="bag-outline"
          text={named.map(({ name }) => name).join(t('orders.listSeparator'))}
          numberOfLines={1}
          trailing={
            items.some(({ printJob }) => printJob) && (
              <Chip tone="blue" icon="print" label={t('orders.card.print')} />
            )
          }
        />
        <IconLine icon="location-outline" text={order.addressText} numberOfLines={1} />
        {showsPhone && <IconLine icon="call-outline" text={format.phone(order.customerPhone)} />}
        {carrier && <IconLine icon="bicycle-outline" text={t(carrier)} />}
      </Inset>

      <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <Text variant="heading" color={isCalledOff(order) ? 'quiet' : 'action'}>
          {format.money(order.total)}
        </Text>
        {status === 'new' ? <ReviewCue /> : <CustomerCue name={order.customerName} />}
      </View>
    </Card>
  );
}

/** Only looks like a button: the whole card is the button. */
function ReviewCue(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="min-h-11 justify-center rounded-button bg-action px-5">
      <Text variant="strong" weight="bold" color="on-action">
        {t('orders.card.review')}
      </Text>
    </View>
  );
}

function CustomerCue({ name }: { name: string }): ReactNode {
  return (
    <View className="min-w-20 flex-1 flex-row items-center justify-end gap-1">
      <Text variant="label" color="soft" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon name="chevron-forward" size={16} color="quiet" />
    </View>
  );
}
