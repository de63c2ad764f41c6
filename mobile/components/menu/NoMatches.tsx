import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="search-outline"
      tone="violet"
      title={t('menu.noMatches.title')}
      message={t('menu.noMatches.message')}
      action={{ label: t('menu.noMatches.action'), onPress: onClear }}
    />
  );
}
