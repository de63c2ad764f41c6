import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollBody>
      <EmptyState
        icon="search-outline"
        tone="violet"
        title={t('menu.noMatches.title')}
        message={t('menu.noMatches.message')}
        action={{ label: t('menu.noMatches.action'), onPress: onClear }}
      />
    </ScrollBody>
  );
}
