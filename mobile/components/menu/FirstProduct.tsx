import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClearHeightContext, useClearHeight } from '../../contexts/clear-height';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { newProductLink } from './new-product-link';

const MAX_HEIGHT = 560;
const OTHER_WAYS_HEIGHT = 88;

/** The three ways to start a menu. Under empty sections it takes as little room as it can. */
export function FirstProduct({ underSections }: { underSections: boolean }): ReactNode {
  const { t } = useLocale();
  const clearHeight = useClearHeight();
  const height = underSections ? 0 : Math.min(clearHeight, MAX_HEIGHT);

  return (
    <View className="items-center justify-center" style={{ minHeight: height }}>
      <View className="self-stretch">
        <ClearHeightContext value={height - OTHER_WAYS_HEIGHT}>
          <EmptyState
            icon="library-outline"
            title={t('menu.empty.title')}
            message={t('menu.empty.message')}
            action={{
              label: t('catalogue.title.book'),
              icon: 'school',
              onPress: () => router.navigate('/catalogue'),
            }}
          />
        </ClearHeightContext>
      </View>
      <Button
        small
        variant="plain"
        icon="add"
        label={t('menu.addProduct')}
        onPress={() => router.navigate(newProductLink())}
      />
      <Button
        small
        variant="plain"
        icon="grid-outline"
        label={t('menu.empty.import')}
        onPress={() => router.navigate('/spreadsheet')}
      />
    </View>
  );
}
