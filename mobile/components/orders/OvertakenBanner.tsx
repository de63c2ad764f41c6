import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import type { Translate } from '../../i18n/translate';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';

interface OvertakenBannerProps {
  order: Order;
  onDismiss: () => void;
}

function whatChanged({ status, deliveryMode }: Order, t: Translate): string {
  if (deliveryMode === 'driver') return t('orders.overtaken.driver');
  return t('orders.overtaken.elsewhere', { status: t(`orders.status.${status}`) });
}

/** Says what someone else did to the order before the seller's move reached it. */
export function OvertakenBanner({ order, onDismiss }: OvertakenBannerProps): ReactNode {
  const { t } = useLocale();
  const title = t('orders.overtaken.title');
  const message = whatChanged(order, t);
  useAnnouncement(`${title}. ${message}`);
  return <Banner tone="amber" icon="sync" title={title} message={message} onDismiss={onDismiss} />;
}
