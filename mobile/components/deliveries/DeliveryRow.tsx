import { formatAmount } from '@warraq/domain/amount';
import { cashOf, endedUndelivered, isActiveDelivery } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Locale } from '../../i18n/locales';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';
import { TileRow } from '../ui/TileRow';
import { stateLooks, stateOf } from './delivery-state';
import { reasonFor, shortOrderName } from './delivery-words';
import { DeliveryChip } from './DeliveryChip';

/** Where it is going; or, once it has ended, why or when. */
function detailOf(locale: Locale, delivery: Delivery, now: Date): string {
  if (isActiveDelivery(delivery)) return delivery.addressText;
  const endedAt = delivery.events.at(-1)?.at ?? delivery.createdAt;
  return reasonFor(locale, delivery) ?? locale.format.dayAndTime(endedAt, now);
}

export function DeliveryRow({ delivery, now }: { delivery: Delivery; now: Date }): ReactNode {
  const locale = useLocale();
  const customer = delivery.customerName || locale.format.phone(delivery.customerPhone);

  return (
    <TileRow
      {...stateLooks[stateOf(delivery)]}
      title={`${shortOrderName(locale, delivery)} · ${customer}`}
      detail={detailOf(locale, delivery, now)}
      onPress={() => router.navigate(`/delivery/${delivery.id}`)}
      trailing={
        <>
          {!endedUndelivered(delivery) && (
            <Text variant="strong">{formatAmount(cashOf(delivery))}</Text>
          )}
          <DeliveryChip delivery={delivery} />
        </>
      }
    />
  );
}
