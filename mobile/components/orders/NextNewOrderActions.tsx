import type { Order } from '@warraq/domain/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import type { OrderMover } from './useOrderMover';

interface NextNewOrderActionsProps {
  order: Order;
  nextOrderId: string;
  mover: OrderMover;
  disabled: boolean;
}

/** The next order takes this screen's place, so one Back ends a run of any length. */
export function NextNewOrderActions({
  order,
  nextOrderId,
  mover,
  disabled,
}: NextNewOrderActionsProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row gap-2">
      {order.status === 'accepted' && (
        <Button
          variant="secondary"
          label={t('orders.moves.preparing')}
          busy={mover.isMoving}
          disabled={disabled}
          onPress={() => mover.move({ to: 'preparing' })}
          className="shrink grow !px-2"
        />
      )}
      <Button
        label={t('orders.nextNew')}
        disabled={disabled || mover.isMoving}
        onPress={() => router.setParams({ id: nextOrderId })}
        className="shrink grow !px-2"
      />
    </View>
  );
}
