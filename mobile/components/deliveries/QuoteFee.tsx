import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';
import type { ShownQuote } from './useQuote';

/** The children sit beside the fee. */
export function QuoteFee({
  quote,
  children,
}: {
  quote: ShownQuote;
  children: ReactNode;
}): ReactNode {
  const { t, format } = useLocale();
  const { fee, replacedFee } = quote;
  const change =
    replacedFee === null
      ? null
      : t('deliveries.quote.feeChanged', { fee: format.money(replacedFee) });
  useAnnouncement(change && `${change} ${format.money(fee)}`);

  return (
    <View>
      <Text variant={change ? 'label' : 'detail'} color={change ? 'red' : 'quiet'}>
        {change ?? t('deliveries.money.fee')}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="display">{format.money(fee)}</Text>
        {children}
      </View>
    </View>
  );
}
