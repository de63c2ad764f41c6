import type { ReactNode } from 'react';

import type { DiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { useLocale } from '../../i18n/useLocale';
import { Dialog } from '../ui/Dialog';

/** Leaving the form after an unanswered Confirm discards nothing: a driver may be on the way. */
export function MayHaveBookedDialog(props: DiscardGuard['dialog']): ReactNode {
  const { t } = useLocale();
  return (
    <Dialog
      icon="bicycle-outline"
      tone="amber"
      title={t('deliveries.quote.unanswered.title')}
      message={t('deliveries.quote.unanswered.beforeLeaving')}
      confirmLabel={t('deliveries.quote.unanswered.leave')}
      cancelLabel={t('deliveries.quote.unanswered.stay')}
      {...props}
    />
  );
}
