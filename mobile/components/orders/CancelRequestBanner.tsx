import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useWithdrawCancelRequestOnline } from '../../hooks/useOrders';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';

export function CancelRequestBanner({ order }: { order: Order }): ReactNode {
  const { t, explain } = useLocale();
  const toast = useToast();
  const oneAtATime = useOneAtATime();
  const { mutateAsync, isPending } = useWithdrawCancelRequestOnline(order.id);
  if (!order.cancelRequest) return null;

  function withdraw(): void {
    oneAtATime(() => mutateAsync().catch((error: unknown) => toast(explain(error), 'failure')));
  }

  const { reason, note } = order.cancelRequest;
  return (
    <Banner
      tone="red"
      icon="hourglass-outline"
      title={t('orders.cancelRequest.sent')}
      message={[t(`orders.cancelRequest.reasons.${reason}`), note].filter(Boolean).join('\n')}
      action={{
        label: t(isPending ? 'orders.cancelRequest.withdrawing' : 'orders.cancelRequest.withdraw'),
        icon: 'arrow-undo',
        onPress: withdraw,
      }}
    />
  );
}
