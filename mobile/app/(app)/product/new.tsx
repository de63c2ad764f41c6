import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { WithMenu } from '../../../components/menu/WithMenu';
import { AddProduct } from '../../../components/product-editor/AddProduct';
import { firstDraft, nextDraft } from '../../../components/product-editor/drafts';
import { useLocale } from '../../../i18n/useLocale';
import type { ProductDraft } from '../../../services/menu/product-draft';

export default function NewProductScreen(): ReactNode {
  const { t } = useLocale();
  const start = useLocalSearchParams<{ sectionId?: string; copyOf?: string }>();
  const [added, setAdded] = useState<ProductDraft[]>([]);
  const previous = added.at(-1);
  const firstSubtitle = start.copyOf === undefined ? undefined : t('menu.editor.copy');

  return (
    <WithMenu title={t('menu.editor.newTitle')}>
      {(menu) => (
        <AddProduct
          // Each product gets a fresh form, scrolled to the top with the name in focus.
          key={added.length}
          menu={menu}
          draft={previous ? nextDraft(previous) : firstDraft(menu, start)}
          subtitle={previous ? t('menu.editor.addedSoFar', { count: added.length }) : firstSubtitle}
          onAddAnother={(saved) => setAdded([...added, saved])}
        />
      )}
    </WithMenu>
  );
}
