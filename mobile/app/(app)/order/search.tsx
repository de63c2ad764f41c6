import { cleanLine } from '@warraq/domain/text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { SearchHint } from '../../../components/orders/list/SearchHint';
import { SearchResults } from '../../../components/orders/list/SearchResults';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { SearchWell } from '../../../components/ui/SearchWell';
import { useLocale } from '../../../i18n/useLocale';

const PAUSE_IN_TYPING_MS = 350;

export default function OrderSearchScreen(): ReactNode {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(cleanLine(typed), PAUSE_IN_TYPING_MS);

  return (
    <Screen
      title={t('orders.search.title')}
      scroll={false}
      controls={
        <SearchWell
          autoFocus
          label={t('orders.search.label')}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      {search === '' ? (
        <ScrollBody>
          <SearchHint tone="green" title={t('orders.search.prompt')} />
        </ScrollBody>
      ) : (
        <SearchResults search={search} />
      )}
    </Screen>
  );
}
