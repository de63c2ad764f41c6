import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { FactRow } from '../ui/FactRow';
import { Text } from '../ui/Text';
import { CashAfterFeeRow } from './CashAfterFeeRow';
import type { ShownQuote } from './useQuote';

interface QuoteCashProps {
  quote: ShownQuote;
  agreedFee: number | null;
  isBeingReplaced: boolean;
}

export function QuoteCash({ quote, agreedFee, isBeingReplaced }: QuoteCashProps): ReactNode {
  const { t, format } = useLocale();
  const { fee, cashToCollect, replacedTotal } = quote;
  const change =
    replacedTotal === null
      ? null
      : t('deliveries.quote.totalChanged', { total: format.money(replacedTotal) });
  useAnnouncement(change);

  return (
    <View className={`gap-0.5 ${isBeingReplaced ? 'opacity-40' : 'opacity-100'}`}>
      {change !== null && (
        <Text variant="label" color="red">
          {change}
        </Text>
      )}
      <FactRow total label={t('deliveries.money.cash')} value={format.money(cashToCollect)} />
      {agreedFee !== null && agreedFee !== fee && (
        <FactRow label={t('deliveries.money.agreedFee')} value={format.money(agreedFee)} />
      )}
      <CashAfterFeeRow cashToCollect={cashToCollect} fee={fee} />
    </View>
  );
}
