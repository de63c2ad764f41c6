import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useDeliverySearch } from '../../hooks/useDeliveries';
import { useLocale } from '../../i18n/useLocale';
import { SearchHint } from '../orders/SearchHint';
import { PagedList } from '../ui/PagedList';
import { DeliveryRow } from './DeliveryRow';

export function FoundDeliveries({ search }: { search: string }): ReactNode {
  const { t } = useLocale();
  const now = useNow(60);
  return (
    <PagedList
      joined
      {...useDeliverySearch(search)}
      renderItem={(delivery) => <DeliveryRow delivery={delivery} now={now} />}
      empty={<SearchHint tone="amber" title={t('deliveries.search.none')} />}
    />
  );
}
