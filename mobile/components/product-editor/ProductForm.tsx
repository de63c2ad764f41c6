import { limits } from '@warraq/domain/limits';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import type { OptimisticSection } from '../../services/edits/optimistic';
import { Card } from '../ui/Card';
import { DiscardDialog } from '../ui/DiscardDialog';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';
import { BasicFields } from './BasicFields';
import { SchoolFields } from './SchoolFields';
import type { ProductEditor } from './useProductEditor';

interface ProductFormProps extends ScreenHeaderProps {
  editor: ProductEditor;
  sections: OptimisticSection[];
  footer: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The screen that adding and editing a product share. */
export function ProductForm({ editor, sections, children, ...frame }: ProductFormProps): ReactNode {
  const { t } = useLocale();
  const { form } = editor;

  return (
    <Screen {...frame} failure={form.failure}>
      {children}
      <BasicFields form={form} sections={sections} />
      <SchoolFields form={form} />
      <Card>
        <FormTextField
          optional
          multiline
          control={form.control}
          name="description"
          label={t('menu.editor.description')}
          placeholder={t('menu.editor.descriptionPlaceholder')}
          limit={limits.descriptionLength}
        />
      </Card>
      <DiscardDialog {...editor.discardDialog} />
    </Screen>
  );
}
