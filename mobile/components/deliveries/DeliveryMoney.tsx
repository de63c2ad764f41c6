import { cashOf, endedUndelivered } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { IconLine } from '../ui/IconLine';
import { CashAfterFeeRow } from './CashAfterFeeRow';

export function DeliveryMoney({ delivery }: { delivery: Delivery }): ReactNode {
  const { t, format } = useLocale();
  const { status, cashToCollect, fee } = delivery;
  const cash = cashOf(delivery);

  if (endedUndelivered(delivery)) {
    return (
      <Card>
        <IconLine icon="wallet-outline" text={t('deliveries.money.notCounted')} />
      </Card>
    );
  }
  return (
    <Card className="gap-1">
      <FactRow
        total
        label={t(status === 'delivered' ? 'deliveries.money.collected' : 'deliveries.money.cash')}
        value={format.money(cash)}
      />
      {cash !== cashToCollect && (
        <IconLine
          icon="alert-circle-outline"
          text={t('deliveries.money.asked', { cash: format.money(cashToCollect) })}
        />
      )}
      <FactRow label={t('deliveries.money.fee')} value={format.money(fee)} />
      <CashAfterFeeRow cashToCollect={cash} fee={fee} />
    </Card>
  );
}
