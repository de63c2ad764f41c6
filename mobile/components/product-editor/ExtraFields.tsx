import { limits } from '@warraq/domain/limits';
import type { Product } from '@warraq/domain/menu';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useLocale } from '../../i18n/useLocale';
import { AuthorSuggestions } from '../menu/AuthorSuggestions';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import type { ProductFields } from './useProductEditor';

interface ExtraFieldsProps {
  form: ProductFields;
  products: Product[];
}

export function ExtraFields({ form, products }: ExtraFieldsProps): ReactNode {
  const { t } = useLocale();
  const { control, setValue } = form;
  const author = useWatch({ control, name: 'author' });

  return (
    <Card className="gap-3">
      <FormTextField
        optional
        control={control}
        name="author"
        label={t('menu.editor.author')}
        autoCapitalize="words"
      />
      <AuthorSuggestions
        products={products}
        typed={author}
        onChoose={(chosen) => setValue('author', chosen, { shouldDirty: true })}
      />
      <FormTextField
        optional
        multiline
        control={control}
        name="description"
        label={t('menu.editor.description')}
        placeholder={t('menu.editor.descriptionPlaceholder')}
        limit={limits.descriptionLength}
      />
    </Card>
  );
}
