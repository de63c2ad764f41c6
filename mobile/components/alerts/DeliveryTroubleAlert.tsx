import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/services';
import { useLocale } from '../../i18n/useLocale';
import { notificationPath } from '../../services/alerts/notification-path';
import { dismissDeliveryTrouble } from '../../stores/alerts';
import { Banner } from '../ui/Banner';
import { AlertRoom } from './AlertRoom';

/** A driver may be holding the shop's goods, so this stays until it is opened or dismissed. */
export function DeliveryTroubleAlert(): ReactNode {
  const { t } = useLocale();
  const { alerts } = useServices();
  const trouble = useStore(alerts, ({ deliveryTroubles }) => deliveryTroubles[0]);
  const isOpen = usePathname() === (trouble && notificationPath(trouble));

  useEffect(() => {
    if (trouble && isOpen) dismissDeliveryTrouble(alerts, trouble.id);
  }, [alerts, trouble, isOpen]);

  if (!trouble || isOpen) return null;
  return (
    <AlertRoom announcement={trouble.title}>
      <Banner
        tone="red"
        icon="alert-circle"
        title={trouble.title}
        message={trouble.body}
        action={{
          label: t('deliveries.viewDelivery'),
          onPress: () => router.navigate(notificationPath(trouble)),
        }}
        onDismiss={() => dismissDeliveryTrouble(alerts, trouble.id)}
      />
    </AlertRoom>
  );
}
