import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useCancellation } from '../../hooks/useAlarm';
import { useLocale } from '../../i18n/useLocale';
import { notificationPath } from '../../services/alerts/notification-path';
import { Banner } from '../ui/Banner';
import { Floating } from './Floating';

export function CancellationAlert(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const { cancellation, dismiss } = useCancellation();
  if (!cancellation) return null;

  const open = (): void => {
    dismiss();
    router.navigate(notificationPath(cancellation));
  };

  return (
    <Floating announcement={cancellation.title}>
      <Banner
        tone="red"
        icon="close-circle"
        title={cancellation.title}
        message={cancellation.body}
        action={{ label: t('alerts.showOrder'), onPress: open }}
        onDismiss={dismiss}
      />
    </Floating>
  );
}
