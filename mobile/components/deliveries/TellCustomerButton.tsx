import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useToast } from '../../contexts/toast';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { messageForCustomer } from './delivery-words';

/** Shares the driver's name and phone, and the cash, as text. */
export function TellCustomerButton({
  delivery,
  worded,
}: {
  delivery: Delivery;
  worded: boolean;
}): ReactNode {
  const { files } = useServices().device;
  const locale = useLocale();
  const shop = useShop();
  const toast = useToast();
  const oneAtATime = useOneAtATime();
  const label = locale.t('deliveries.tell.action');

  function share(): void {
    oneAtATime(() =>
      files
        .shareText(messageForCustomer(locale, delivery, shop.name))
        .catch(() => toast(locale.t('deliveries.tell.failed'), 'failure')),
    );
  }

  return worded ? (
    <Button small variant="tinted" label={label} onPress={share} className="max-w-[52%]" />
  ) : (
    <IconButton variant="tinted" icon="share-social" label={label} onPress={share} />
  );
}
