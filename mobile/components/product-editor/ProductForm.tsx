import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { Dialog } from '../ui/Dialog';
import { DiscardDialog } from '../ui/DiscardDialog';
import { Screen } from '../ui/Screen';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';
import { BasicFields } from './BasicFields';
import { ExtraFields } from './ExtraFields';
import { HiddenField } from './HiddenField';
import { SchoolFields } from './SchoolFields';
import type { ProductEditor } from './useProductEditor';

interface ProductFormProps extends ScreenHeaderProps {
  editor: ProductEditor;
  menu: Menu;
  footer: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The screen that adding and editing a product share. */
export function ProductForm({ editor, menu, children, ...frame }: ProductFormProps): ReactNode {
  const { t } = useLocale();
  const { form } = editor;

  return (
    <Screen {...frame} failure={form.failure}>
      {children}
      <HiddenField form={form} />
      <BasicFields form={form} sections={menu.sections} />
      <SchoolFields form={form} />
      <ExtraFields form={form} products={menu.products} />
      <Dialog
        icon="copy-outline"
        tone="amber"
        title={t('menu.editor.twinTitle')}
        message={t('menu.editor.twinMessage')}
        confirmLabel={t('menu.editor.twinConfirm')}
        cancelLabel={t('common.discard.cancel')}
        {...editor.twinDialog}
      />
      <DiscardDialog {...editor.discardDialog} />
    </Screen>
  );
}
