import type { CancelRequest } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useWithdrawCancelRequestOnline } from '../../hooks/useOrders';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';

interface CancelRequestBannerProps {
  orderId: string;
  request: CancelRequest;
}

export function CancelRequestBanner({ orderId, request }: CancelRequestBannerProps): ReactNode {
  const { t, explain } = useLocale();
  const toast = useToast();
  const oneAtATime = useOneAtATime();
  const { mutateAsync, isPending } = useWithdrawCancelRequestOnline(orderId);

  function withdraw(): void {
    oneAtATime(() => mutateAsync().catch((error: unknown) => toast(explain(error), 'failure')));
  }

  const reason = t(`orders.cancelRequest.reasons.${request.reason}`);
  return (
    <Banner
      tone="red"
      icon="hourglass-outline"
      title={t('orders.cancelRequest.sent')}
      message={t('orders.cancelRequest.carryingOn', { reason })}
      action={{
        label: t(isPending ? 'orders.cancelRequest.withdrawing' : 'orders.cancelRequest.withdraw'),
        icon: 'arrow-undo',
        onPress: withdraw,
      }}
    />
  );
}
