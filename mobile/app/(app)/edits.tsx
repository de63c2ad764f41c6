import type { ReactNode } from 'react';

import { UnsavedEditList } from '../../components/edits/UnsavedEditList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useUnsavedEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';

export default function UnsavedEditsScreen(): ReactNode {
  const { t } = useLocale();
  const waiting = useUnsavedEdits('waiting');
  const refused = useUnsavedEdits('refused');
  const entries = [...refused, ...waiting];
  const isEmpty = entries.length === 0;

  return (
    <Screen
      title={t('edits.title')}
      subtitle={isEmpty ? undefined : t('edits.subtitle')}
      scroll={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon="cloud-done-outline"
          title={t('edits.empty.title')}
          message={t('edits.empty.message')}
        />
      ) : (
        <UnsavedEditList entries={entries} />
      )}
    </Screen>
  );
}
