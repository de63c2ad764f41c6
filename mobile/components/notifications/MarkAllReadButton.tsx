import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useMarkAllReadOnline } from '../../hooks/useNotifications';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';

export function MarkAllReadButton(): ReactNode {
  const { t, explain } = useLocale();
  const toast = useToast();
  const { mutate, isPending } = useMarkAllReadOnline();
  return (
    <Button
      small
      variant="tinted"
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      busy={isPending}
      onPress={() => mutate(undefined, { onError: (error) => toast(explain(error), 'failure') })}
      className="max-w-[50%]"
    />
  );
}
