import type { Order } from '@warraq/domain/order';
import { orderedTotal } from '@warraq/domain/order-lines';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { isCalledOff } from './order-standing';

export function OrderTotals({ order }: { order: Order }): ReactNode {
  const { t, format } = useLocale();
  const ordered = orderedTotal(order);
  return (
    <Card className="gap-1">
      <FactRow label={t('orders.subtotal')} value={format.money(order.subtotal)} />
      <FactRow label={t('orders.deliveryFee')} value={format.money(order.deliveryFee)} />
      <FactRow
        total={!isCalledOff(order)}
        label={t('orders.total')}
        value={format.money(order.total)}
      />
      {ordered !== order.total && (
        <FactRow label={t('orders.orderedTotal')} value={format.money(ordered)} />
      )}
    </Card>
  );
}
