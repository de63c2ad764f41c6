import { cancelReasons } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';
import { cancelRequestSchema } from '@warraq/domain/order-moves';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useRequestCancelOnline } from '../../hooks/useOrders';
import { useLocale } from '../../i18n/useLocale';
import { CallButton } from '../ui/CallButton';
import { ReasonSheet } from './ReasonSheet';

export function CancelRequestSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const { supportPhone } = useServices().settings;
  const { mutateAsync } = useRequestCancelOnline(order.id);
  return (
    <ReasonSheet
      words="cancelRequest"
      reasons={cancelReasons.map((value) => ({
        value,
        label: t(`orders.cancelRequest.reasons.${value}`),
      }))}
      schema={cancelRequestSchema}
      trailing={<CallButton worded name={t('orders.support.name')} phone={supportPhone} />}
      onSend={mutateAsync}
      onClose={onClose}
    />
  );
}
