import type { CashRow } from '@warraq/domain/cash';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { orderName } from '../deliveries/delivery-words';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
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
      <Card
        flush
        className="flex-row items-center gap-2.5 py-3 pe-2 ps-3"
        onPress={() => open(row)}
      >
        <IconTile size={38} {...collectorLooks[byDriver ? 'drivers' : 'seller']} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="strong">{orderName(locale, row)}</Text>
            <Text variant="strong" weight="bold">
              {format.money(row.cash)}
            </Text>
          </View>
          <View className="flex-row gap-2">
            <Text variant="caption" color="quiet" numberOfLines={1} className="flex-1">
              {[format.time(row.deliveredAt), row.customerName].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="caption" color="quiet">
              {byDriver
                ? t('cash.rows.fee', { fee: format.money(row.driverFee) })
                : t('cash.rows.bySeller')}
            </Text>
          </View>
        </View>
        <Icon name="chevron-forward" size={16} color="quiet" />
      </Card>
    </View>
  );
}
