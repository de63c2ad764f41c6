import type { Order } from '@warraq/domain/order';
import { canChangeLines } from '@warraq/domain/order-lines';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../../i18n/useLocale';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { isBeingPicked } from '../order-standing';
import { SupplySheet } from './SupplySheet';
import { usePickingProgress } from './useTicks';

export function LinesHeading({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const progress = t('orders.lines.progress', usePickingProgress(order));
  const [isChanging, setChanging] = useState(false);

  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between">
      <Text role="heading" variant="strong">
        {isBeingPicked(order) ? t('orders.lines.picked', { progress }) : t('orders.lines.title')}
      </Text>
      {canChangeLines(order) && (
        <Button
          small
          variant="plain"
          label={t('orders.supply.open')}
          onPress={() => setChanging(true)}
          className="-me-4"
        />
      )}
      {isChanging && <SupplySheet order={order} onClose={() => setChanging(false)} />}
    </View>
  );
}
