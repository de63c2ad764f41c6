import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WithMenu } from '../../../components/menu/WithMenu';
import { EditProduct } from '../../../components/product-editor/EditProduct';
import { useLocale } from '../../../i18n/useLocale';

export default function ProductScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithMenu title={t('menu.editor.editTitle')}>
      {(menu) => <EditProduct key={id} menu={menu} productId={id} />}
    </WithMenu>
  );
}
