import type { ShopNotification } from '@warraq/domain/notification';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/services';
import { notificationPath } from '../services/alerts/notification-path';
import { dismissCancellation } from '../stores/alerts';
import { useMarkReadOnline } from './useNotifications';

interface Cancellation {
  notification: ShopNotification;
  dismiss: () => void;
}

/** The oldest cancellation that the seller has neither dismissed nor seen on the order itself. */
export function useCancellation(): Cancellation | null {
  const { alerts } = useServices();
  const pathname = usePathname();
  const { mutate: markRead } = useMarkReadOnline();
  const cancellations = useStore(alerts, (state) => state.cancellations);
  const onScreen = cancellations.find(
    (cancellation) => notificationPath(cancellation) === pathname,
  );
  const notification = cancellations.find((cancellation) => cancellation !== onScreen);

  useEffect(() => {
    if (!onScreen) return;
    dismissCancellation(alerts, onScreen);
    markRead(onScreen.id);
  }, [alerts, onScreen, markRead]);

  if (!notification) return null;
  return { notification, dismiss: () => dismissCancellation(alerts, notification) };
}
