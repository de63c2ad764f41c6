import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useEdits, useToastWhenSaved } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import type { Menu } from '../../services/menu/menu';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { draftOf } from './drafts';
import { MissingProduct } from './MissingProduct';
import { ProductForm } from './ProductForm';
import { useProductEditor } from './useProductEditor';

export function EditProduct({ menu, productId }: { menu: Menu; productId: string }): ReactNode {
  // Changes are measured from the product as it was opened, so another phone's changes survive.
  const [opened] = useState(() => menu.products.find(({ id }) => id === productId));
  return opened ? <OpenedProduct menu={menu} opened={opened} /> : <MissingProduct />;
}

function OpenedProduct({ menu, opened }: { menu: Menu; opened: OptimisticProduct }): ReactNode {
  const { t } = useLocale();
  const toastWhenSaved = useToastWhenSaved();
  const { queueProductDeletion } = useEdits();
  const [deletion, setDeletion] = useState<'asked' | 'confirmed' | null>(null);
  const isInMenu = menu.products.some(({ id }) => id === opened.id);
  const editor = useProductEditor(menu, draftOf(opened), isInMenu ? opened : undefined);

  function duplicate(): void {
    router.replace({ pathname: '/product/new', params: { copyOf: opened.id } });
  }

  function remove(): void {
    setDeletion('confirmed');
    queueProductDeletion(opened.id);
    toastWhenSaved(t('menu.editor.deleted'), [opened.id]);
    editor.leave();
  }

  return (
    <ProductForm
      title={t('menu.editor.editTitle')}
      editor={editor}
      menu={menu}
      trailing={
        isInMenu && (
          <>
            <IconButton
              icon="copy-outline"
              label={t('menu.editor.duplicate')}
              onPress={duplicate}
            />
            <IconButton
              variant="danger"
              icon="trash-outline"
              label={t('menu.editor.delete')}
              onPress={() => setDeletion('asked')}
            />
          </>
        )
      }
      footer={<Button label={t('common.save')} onPress={() => editor.save(editor.leave)} />}
    >
      {!isInMenu && deletion !== 'confirmed' && (
        <Banner
          tone="amber"
          icon="alert-circle-outline"
          title={t('menu.editor.deletedElsewhere')}
        />
      )}
      <Dialog
        visible={deletion === 'asked'}
        icon="trash-outline"
        tone="red"
        title={t('menu.editor.deleteTitle')}
        message={t('menu.editor.deleteMessage', { name: opened.name })}
        confirmLabel={t('common.delete')}
        onConfirm={remove}
        onCancel={() => setDeletion(null)}
      />
    </ProductForm>
  );
}
