import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { ReadinessChecklist } from '../menu/ReadinessChecklist';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';

export function BeforeApproval(): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollBody>
      <EmptyState
        icon="receipt-outline"
        title={t('orders.beforeApproval.title')}
        message={t('orders.beforeApproval.message')}
      />
      <ReadinessChecklist />
    </ScrollBody>
  );
}
