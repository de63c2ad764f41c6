import type { Order } from '@warraq/domain/order';
import { useRef } from 'react';

import { useServices } from '../contexts/services';
import { useToast } from '../contexts/toast';
import { useLocale } from '../i18n/useLocale';
import { slipHtml } from '../services/slip/slip-html';
import { useShop } from './useShop';

export function useSlip(order: Order): { print: () => void; share: () => void } {
  const { files } = useServices().device;
  const locale = useLocale();
  const toast = useToast();
  const shop = useShop();
  // Laying the page out takes a moment, in which a second tap would open a second dialog.
  const isOpening = useRef(false);

  function open(destination: (html: string) => Promise<void>): void {
    if (isOpening.current) return;
    isOpening.current = true;
    destination(slipHtml(order, shop, locale))
      .catch(() => toast(locale.t('orders.slip.failed'), 'failure'))
      .finally(() => {
        isOpening.current = false;
      });
  }

  return {
    print: () => open((html) => files.print({ html })),
    share: () => open((html) => files.shareAsPdf(html, `order-${order.number}.pdf`)),
  };
}
