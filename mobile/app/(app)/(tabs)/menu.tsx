import type { ReactNode } from 'react';

import { LoadedMenu } from '../../../components/menu/LoadedMenu';
import { MenuSkeleton } from '../../../components/menu/MenuSkeleton';
import { LoadFailure } from '../../../components/ui/LoadFailure';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { TabScreen } from '../../../components/ui/TabScreen';
import { useMenu } from '../../../hooks/useMenu';
import { useLocale } from '../../../i18n/useLocale';

export default function MenuTab(): ReactNode {
  const { t } = useLocale();
  const { menu, error, refresh } = useMenu();

  if (!menu) {
    return (
      <TabScreen title={t('menu.title')}>
        <ScrollBody>
          {error ? <LoadFailure error={error} onRetry={refresh} /> : <MenuSkeleton />}
        </ScrollBody>
      </TabScreen>
    );
  }
  return <LoadedMenu menu={menu} onRefresh={refresh} />;
}
