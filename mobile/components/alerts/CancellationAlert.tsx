import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCancellation } from '../../hooks/useCancellation';
import { useLocale } from '../../i18n/useLocale';
import { notificationPath } from '../../services/alerts/notification-path';
import { Banner } from '../ui/Banner';
import { Floating } from './Floating';

export function CancellationAlert(): ReactNode {
  const { t } = useLocale();
  const cancellation = useCancellation();
  if (!cancellation) return null;

  const { notification, dismiss } = cancellation;
  return (
    <Floating announcement={notification.title}>
      <Banner
        tone="red"
        icon="close-circle"
        title={notification.title}
        message={notification.body}
        action={{
          label: t('alerts.showOrder'),
          onPress: () => router.navigate(notificationPath(notification)),
        }}
        onDismiss={dismiss}
      />
    </Floating>
  );
}
