import type { ReactNode } from 'react';

import { SearchResults } from '../../../components/orders/list/SearchResults';
import { SearchHint } from '../../../components/orders/SearchHint';
import { SearchScreen } from '../../../components/ui/SearchScreen';
import { useLocale } from '../../../i18n/useLocale';

export default function OrderSearchScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <SearchScreen
      title={t('orders.search.title')}
      label={t('orders.search.label')}
      prompt={<SearchHint tone="green" title={t('orders.search.prompt')} />}
      renderResults={(search) => <SearchResults search={search} />}
    />
  );
}
