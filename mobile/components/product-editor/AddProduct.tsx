import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import type { ProductDraft } from '../../services/menu/product-draft';
import { Button } from '../ui/Button';
import { KeptDetails } from './KeptDetails';
import { ProductForm } from './ProductForm';
import { useProductEditor } from './useProductEditor';

interface AddProductProps {
  menu: Menu;
  draft: ProductDraft;
  subtitle: string | undefined;
  /** Gets the draft that "Save and add another" saved. */
  onAddAnother: (saved: ProductDraft) => void;
}

export function AddProduct({ menu, draft, subtitle, onAddAnother }: AddProductProps): ReactNode {
  const { t } = useLocale();
  const editor = useProductEditor(menu, draft);
  return (
    <ProductForm
      title={t('menu.editor.newTitle')}
      subtitle={subtitle}
      editor={editor}
      menu={menu}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            label={t('menu.editor.saveAndAdd')}
            onPress={() => editor.save(() => onAddAnother(editor.form.getValues()))}
            className="shrink"
          />
          <Button
            label={t('common.save')}
            onPress={() => editor.save(editor.leave)}
            className="grow"
          />
        </View>
      }
    >
      {draft.stage !== 'none' && <KeptDetails form={editor.form} />}
    </ProductForm>
  );
}
