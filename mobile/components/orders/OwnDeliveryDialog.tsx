import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Dialog } from '../ui/Dialog';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import type { OrderMover } from './useOrderMover';

interface OwnDeliveryDialogProps {
  to: 'out_for_delivery' | 'delivered';
  order: Order;
  mover: OrderMover;
  onClose: () => void;
}

/** Confirms the start or the end of the seller's own delivery. Neither can be undone. */
export function OwnDeliveryDialog({
  to,
  order,
  mover,
  onClose,
}: OwnDeliveryDialogProps): ReactNode {
  const { t, format, explain } = useLocale();
  return (
    <Dialog
      icon={to === 'delivered' ? 'cash-outline' : 'walk-outline'}
      title={t(`orders.confirm.${to}.title`)}
      message={t(`orders.confirm.${to}.message`)}
      confirmLabel={t(`orders.confirm.${to}.action`)}
      busy={mover.isMoving}
      failure={mover.error && explain(mover.error)}
      onConfirm={() => mover.move({ to })}
      onCancel={onClose}
    >
      <Inset>
        <View accessible>
          <Text variant="detail" color="soft" className="text-center">
            {t('orders.confirm.cash')}
          </Text>
          <Text variant="title" color="action" className="text-center">
            {format.money(order.total)}
          </Text>
        </View>
      </Inset>
    </Dialog>
  );
}
