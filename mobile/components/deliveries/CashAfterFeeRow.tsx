import { cashAfterFee } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { FactRow } from '../ui/FactRow';

export function CashAfterFeeRow(amounts: Pick<Delivery, 'cashToCollect' | 'fee'>): ReactNode {
  const { t, format } = useLocale();
  const left = cashAfterFee(amounts);
  return (
    <FactRow
      label={t(left < 0 ? 'deliveries.money.youPay' : 'deliveries.money.yours')}
      value={format.money(Math.abs(left))}
    />
  );
}
