import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '../components/ui/EmptyState';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useLocale } from '../i18n/useLocale';

export default function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollBody>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </ScrollBody>
  );
}
