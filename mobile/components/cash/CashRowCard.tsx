import type { CashRow } from '@warraq/domain/cash';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { orderName } from '../deliveries/delivery-words';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TileRow } from '../ui/TileRow';
import { collectorLooks } from './collectors';

/** An outside order exists only as its delivery. */
function open({ orderId, deliveryId }: CashRow): void {
  if (orderId) router.navigate(`/order/${orderId}`);
  else if (deliveryId) router.navigate(`/delivery/${deliveryId}`);
}

export function CashRowCard({ row }: { row: CashRow }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const byDriver = row.deliveryId !== null;

  return (
    <View className="px-4 pb-2">
      <Card flush>
        <TileRow
          {...collectorLooks[byDriver ? 'drivers' : 'seller']}
          title={orderName(locale, row)}
          detail={[format.time(row.deliveredAt), row.customerName].filter(Boolean).join(' · ')}
          detailLines={2}
          onPress={() => open(row)}
          trailing={
            <>
              <Text variant="strong" weight="bold">
                {format.money(row.cash)}
              </Text>
              <Text variant="caption" color="quiet">
                {byDriver
                  ? t('cash.rows.fee', { fee: format.money(row.driverFee) })
                  : t('cash.rows.bySeller')}
              </Text>
            </>
          }
        />
      </Card>
    </View>
  );
}
