import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { newProductLink } from './new-product-link';

export function FirstProduct(): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <EmptyState
        icon="library-outline"
        title={t('menu.empty.title')}
        message={t('menu.empty.message')}
        action={{
          label: t('catalogue.title.book'),
          icon: 'school',
          onPress: () => router.navigate('/catalogue'),
        }}
        otherAction={{
          label: t('menu.addProduct'),
          icon: 'add',
          onPress: () => router.navigate(newProductLink()),
        }}
      />
      <Button
        small
        variant="plain"
        icon="grid-outline"
        label={t('menu.empty.import')}
        onPress={() => router.navigate('/spreadsheet')}
        className="-mt-2 self-center"
      />
    </>
  );
}
