import type { ReactNode } from 'react';

import { useMarkRead } from '../../hooks/useNotifications';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';

export function MarkAllReadButton(): ReactNode {
  const { t } = useLocale();
  const markRead = useMarkRead();
  return (
    <Button
      small
      variant="tinted"
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      onPress={() => markRead()}
      className="max-w-[50%]"
    />
  );
}
