import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { Divider } from '../ui/Divider';
import { FactRow } from '../ui/FactRow';
import { Text } from '../ui/Text';
import { CashAfterFeeRow } from './CashAfterFeeRow';
import { QuoteCountdown } from './QuoteCountdown';
import type { Shipment } from './shipment';
import type { ShownQuote } from './useQuote';

interface QuoteFiguresProps {
  quote: ShownQuote;
  shipment: Shipment;
  onExpired: () => void;
}

export function QuoteFigures({ quote, shipment, onExpired }: QuoteFiguresProps): ReactNode {
  const { t, format } = useLocale();
  const { fee, replacedFee, holdsUntil } = quote;
  const { cashToCollect, agreedFee } = shipment;
  const feeChange =
    replacedFee === null
      ? null
      : t('deliveries.quote.feeChanged', { fee: format.money(replacedFee) });
  useAnnouncement(feeChange && `${feeChange} ${format.money(fee)}`);

  return (
    <>
      <View>
        <Text variant={feeChange ? 'label' : 'detail'} color={feeChange ? 'red' : 'quiet'}>
          {feeChange ?? t('deliveries.money.fee')}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="display">{format.money(fee)}</Text>
          <QuoteCountdown holdsUntil={holdsUntil} onExpired={onExpired} />
        </View>
      </View>
      <Divider />
      <View className="gap-0.5">
        {agreedFee !== null && agreedFee !== fee && (
          <FactRow label={t('deliveries.money.agreedFee')} value={format.money(agreedFee)} />
        )}
        <FactRow label={t('deliveries.money.cash')} value={format.money(cashToCollect)} />
        <CashAfterFeeRow cashToCollect={cashToCollect} fee={fee} />
      </View>
    </>
  );
}
