import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function MissingProduct(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('menu.editor.editTitle')}>
      <EmptyState
        icon="cube-outline"
        tone="amber"
        title={t('menu.editor.missingTitle')}
        message={t('menu.editor.missingMessage')}
        action={{ label: t('menu.editor.missingAction'), onPress: () => router.dismissTo('/menu') }}
      />
    </Screen>
  );
}
