import type { Order } from '@warraq/domain/order';
import { canRequestCancel } from '@warraq/domain/order-moves';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useCall } from '../../hooks/ui/useCall';
import { useLocale } from '../../i18n/useLocale';
import { slipHtml } from '../slip/slip-html';
import { useSlip } from '../slip/useSlip';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { SlipRows } from '../ui/SlipRows';
import { CancelRequestSheet } from './CancelRequestSheet';
import { isCalledOff } from './order-standing';

/** The slip, and the way to support. */
export function OrderExtras({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const { supportPhone } = useServices().settings;
  const call = useCall();
  const slip = useSlip(`order-${order.number}.pdf`, (shop, locale) =>
    slipHtml(order, shop, locale),
  );
  const mayAskToCancel = canRequestCancel(order) && !order.cancelRequest;
  const [isAsking, setAsking] = useState(false);
  if (isAsking && !mayAskToCancel) setAsking(false);

  return (
    <>
      <RowGroup>
        {!isCalledOff(order) && <SlipRows {...slip} />}
        <SettingsRow
          icon="help-buoy-outline"
          tone="amber"
          title={t('orders.support.title')}
          subtitle={t(mayAskToCancel ? 'orders.support.cancelOrCall' : 'orders.support.call')}
          onPress={() => (mayAskToCancel ? setAsking(true) : call(supportPhone))}
        />
      </RowGroup>
      {isAsking && <CancelRequestSheet order={order} onClose={() => setAsking(false)} />}
    </>
  );
}
