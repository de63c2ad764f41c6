import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { TabScreen } from '../ui/TabScreen';
import { describeMenu } from './describe-menu';
import { MenuActions } from './MenuActions';
import { newProductLink } from './new-product-link';

interface EmptyMenuProps {
  menu: Menu;
  onRefresh: () => Promise<unknown>;
}

export function EmptyMenu({ menu, onRefresh }: EmptyMenuProps): ReactNode {
  const { t } = useLocale();
  return (
    <TabScreen title={t('menu.title')} subtitle={describeMenu(menu, t)} action={<MenuActions />}>
      <ScrollBody onRefresh={onRefresh}>
        <EmptyState
          icon="library-outline"
          title={t('menu.empty.title')}
          message={t('menu.empty.message')}
          action={{
            label: t('menu.addProduct'),
            icon: 'add',
            onPress: () => router.navigate(newProductLink()),
          }}
          otherAction={{
            label: t('menu.empty.import'),
            icon: 'grid-outline',
            onPress: () => router.navigate('/spreadsheet'),
          }}
        />
      </ScrollBody>
    </TabScreen>
  );
}
