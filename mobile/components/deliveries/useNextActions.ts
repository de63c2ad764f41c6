import { needsSupport } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { canSendAgain } from '@warraq/domain/delivery-request';
import { router } from 'expo-router';

import { useServices } from '../../contexts/services';
import { useCall } from '../../hooks/ui/useCall';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import type { Action } from '../ui/Button';
import { driverToCall } from './delivery-state';

/** What the seller most likely wants next of a delivery: two things at most, the likelier first. */
export function useNextActions(delivery: Delivery): Action[] {
  const { t } = useLocale();
  const { supportPhone } = useServices().settings;
  const shop = useShop();
  const call = useCall();
  const driverPhone = driverToCall(delivery);
  const actions: Action[] = [];

  if (needsSupport(delivery)) {
    actions.push({
      icon: 'help-buoy-outline',
      label: t('deliveries.callSupport'),
      onPress: () => call(supportPhone),
    });
  }
  if (driverPhone !== null) {
    actions.push({
      icon: 'call',
      label: t('deliveries.callDriver'),
      onPress: () => call(driverPhone),
    });
  }
  if (canSendAgain(delivery, shop)) {
    actions.push({
      icon: 'bicycle-outline',
      label: t('deliveries.send.again'),
      onPress: () => router.replace(`/delivery/new?repeat=${delivery.id}`),
    });
  }
  return actions;
}
