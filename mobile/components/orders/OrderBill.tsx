import { formatAmount } from '@warraq/domain/amount';
import type { Order, OrderItem } from '@warraq/domain/order';
import { schoolLabel } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { leftToRight } from '../../i18n/left-to-right';
import { useLocale } from '../../i18n/useLocale';
import { PrintJobRow } from '../printing/PrintJobRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { FactRow } from '../ui/FactRow';
import { Text } from '../ui/Text';

export function OrderBill({ order }: { order: Order }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Card className="gap-3">
      {order.items.map((item, line) =>
        item.printJob ? (
          <PrintJobRow key={line} job={item.printJob} />
        ) : (
          <ProductLine key={line} item={item} />
        ),
      )}
      <Divider />
      <View className="gap-1">
        <FactRow label={t('orders.subtotal')} value={format.money(order.subtotal)} />
        <FactRow label={t('orders.deliveryFee')} value={format.money(order.deliveryFee)} />
        <FactRow total label={t('orders.total')} value={format.money(order.total)} />
      </View>
    </Card>
  );
}

function ProductLine({ item }: { item: OrderItem }): ReactNode {
  const { format, language } = useLocale();
  const stage = schoolLabel(item, language);
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="min-h-9 min-w-9 items-center justify-center rounded-tile bg-well px-1">
        <Text variant="strong" weight="bold">
          {leftToRight(`${item.qty}×`)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong">{item.name}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {stage !== null && (
            <Text variant="label" color="violet">
              {stage}
            </Text>
          )}
          <Text variant="detail" color="quiet">
            {format.money(item.unitPrice)}
          </Text>
        </View>
      </View>
      <Text variant="strong">{formatAmount(item.qty * item.unitPrice)}</Text>
    </View>
  );
}
