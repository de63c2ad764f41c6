import type { ReactNode } from 'react';

import { CatalogueForm } from '../../components/catalogue/CatalogueForm';
import { WithMenu } from '../../components/menu/WithMenu';
import { useLocale } from '../../i18n/useLocale';

export default function CatalogueScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <WithMenu title={t('catalogue.title.book')}>{(menu) => <CatalogueForm menu={menu} />}</WithMenu>
  );
}
