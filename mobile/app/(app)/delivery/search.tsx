import type { ReactNode } from 'react';

import { FoundDeliveries } from '../../../components/deliveries/FoundDeliveries';
import { SearchHint } from '../../../components/orders/SearchHint';
import { SearchScreen } from '../../../components/ui/SearchScreen';
import { useLocale } from '../../../i18n/useLocale';

export default function DeliverySearchScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <SearchScreen
      title={t('deliveries.search.title')}
      label={t('orders.search.label')}
      prompt={<SearchHint tone="green" title={t('deliveries.search.prompt')} />}
      renderResults={(search) => <FoundDeliveries search={search} />}
    />
  );
}
