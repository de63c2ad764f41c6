import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { PrintJobRow } from '../printing/PrintJobRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { FactRow } from '../ui/FactRow';
import { isCalledOff } from './order-standing';
import { OrderLine } from './OrderLine';

export function OrderBill({ order }: { order: Order }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Card className="gap-3">
      {order.items.map((item, line) =>
        item.printJob && !isCalledOff(order) ? (
          <PrintJobRow key={line} job={item.printJob} />
        ) : (
          <OrderLine key={line} item={item} />
        ),
      )}
      <Divider />
      <View className="gap-1">
        <FactRow label={t('orders.subtotal')} value={format.money(order.subtotal)} />
        <FactRow label={t('orders.deliveryFee')} value={format.money(order.deliveryFee)} />
        <FactRow
          total={!isCalledOff(order)}
          label={t('orders.total')}
          value={format.money(order.total)}
        />
      </View>
    </Card>
  );
}
