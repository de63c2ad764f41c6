import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { CancelRequestBanner } from './CancelRequestBanner';
import type { OtherPhone } from './useOtherPhone';

interface OrderHeadlineProps {
  order: Order;
  otherPhone: OtherPhone;
}

/** The one thing that the seller must see, however far down a long order they are. */
export function OrderHeadline({
  order,
  otherPhone: { news, dismiss },
}: OrderHeadlineProps): ReactNode {
  const { t } = useLocale();
  useAnnouncement(news);

  if (order.cancelledBy) {
    const title = t(`orders.outcome.${order.cancelledBy}`);
    const message = order.cancelNote ?? t('orders.outcome.stop');
    return <Banner tone="red" icon="ban" title={title} message={message} />;
  }
  if (order.cancelRequest)
    return <CancelRequestBanner orderId={order.id} request={order.cancelRequest} />;
  if (news === null) return null;
  return <Banner tone="amber" icon="phone-portrait-outline" title={news} onDismiss={dismiss} />;
}
