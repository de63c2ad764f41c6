import type { ReactNode } from 'react';

import { useNow } from '../../../hooks/ui/useNow';
import { useOrderSearch } from '../../../hooks/useOrders';
import { useLocale } from '../../../i18n/useLocale';
import { PagedList } from '../../ui/PagedList';
import { OrderCard } from '../OrderCard';
import { SearchHint } from '../SearchHint';

export function SearchResults({ search }: { search: string }): ReactNode {
  const { t } = useLocale();
  const orders = useOrderSearch(search);
  const now = useNow();
  return (
    <PagedList
      {...orders}
      renderItem={(order) => <OrderCard showsPhone order={order} now={now} />}
      empty={<SearchHint tone="amber" title={t('orders.search.none')} />}
    />
  );
}
