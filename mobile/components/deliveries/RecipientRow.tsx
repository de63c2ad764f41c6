import type { Recipient } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { TileRow } from '../ui/TileRow';
import type { TileRowProps } from '../ui/TileRow';

interface RecipientRowProps extends Pick<TileRowProps, 'icon' | 'onPress' | 'className'> {
  recipient: Recipient;
}

export function RecipientRow({ recipient, ...row }: RecipientRowProps): ReactNode {
  const { t, format } = useLocale();
  return (
    <TileRow
      title={recipient.customerName || t('deliveries.customer')}
      titleEnd={format.phone(recipient.customerPhone)}
      detail={recipient.addressText}
      detailLines={2}
      {...row}
    />
  );
}
