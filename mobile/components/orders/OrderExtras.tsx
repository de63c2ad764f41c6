import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useCall } from '../../hooks/ui/useCall';
import { useSlip } from '../../hooks/ui/useSlip';
import { useLocale } from '../../i18n/useLocale';
import { slipHtml } from '../../services/slip/slip-html';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { isCalledOff } from './order-standing';

/** The slip, and the way to support. */
export function OrderExtras({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const { supportPhone } = useServices().settings;
  const call = useCall();
  const slip = useSlip(`order-${order.number}.pdf`, (shop, locale) =>
    slipHtml(order, shop, locale),
  );
  const hasSlip = !isCalledOff(order);

  return (
    <RowGroup>
      {hasSlip && (
        <SettingsRow
          icon="print-outline"
          tone="blue"
          title={t('orders.slip.print')}
          subtitle={t('orders.slip.printHint')}
          onPress={slip.print}
        />
      )}
      {hasSlip && (
        <SettingsRow
          icon="share-social-outline"
          tone="green"
          title={t('orders.slip.share')}
          subtitle={t('orders.slip.shareHint')}
          onPress={slip.share}
        />
      )}
      <SettingsRow
        icon="help-buoy-outline"
        tone="amber"
        title={t('orders.support.title')}
        subtitle={t('orders.support.subtitle')}
        onPress={() => call(supportPhone)}
      />
    </RowGroup>
  );
}
