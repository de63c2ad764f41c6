import type { Order } from '@warraq/domain/order';

import { useServices } from '../../contexts/services';
import { useToast } from '../../contexts/toast';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { slipHtml } from '../../services/slip/slip-html';

export function useSlip(order: Order): { print: () => void; share: () => void } {
  const { files } = useServices().device;
  const locale = useLocale();
  const toast = useToast();
  const shop = useShop();
  const oneAtATime = useOneAtATime();

  function open(destination: (html: string) => Promise<void>): void {
    oneAtATime(() =>
      destination(slipHtml(order, shop, locale)).catch(() =>
        toast(locale.t('orders.slip.failed'), 'failure'),
      ),
    );
  }

  return {
    print: () => open((html) => files.print({ html })),
    share: () => open((html) => files.shareAsPdf(html, `order-${order.number}.pdf`)),
  };
}
