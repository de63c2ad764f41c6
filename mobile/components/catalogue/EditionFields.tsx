import type { Product } from '@warraq/domain/menu';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { AuthorSuggestions } from '../menu/AuthorSuggestions';
import { TextField } from '../ui/TextField';
import type { Catalogue } from './useCatalogue';

interface EditionFieldsProps {
  catalogue: Catalogue;
  products: Product[];
}

export function EditionFields({ catalogue, products }: EditionFieldsProps): ReactNode {
  const { t } = useLocale();
  const { draft, errors, type } = catalogue;
  return (
    <View className="gap-2 px-4 py-2.5">
      <View className="flex-row gap-3">
        <TextField
          optional
          label={t('catalogue.teacher')}
          value={draft.author}
          error={errors.author && t(`errors.fields.${errors.author}`)}
          autoCapitalize="words"
          onChangeText={(author) => type({ author })}
          className="flex-[3]"
        />
        <TextField
          optional
          label={t('catalogue.year')}
          value={draft.year}
          error={errors.year && t(`errors.fields.${errors.year}`)}
          inputMode="numeric"
          onChangeText={(year) => type({ year })}
          className="flex-[2]"
        />
      </View>
      <AuthorSuggestions
        products={products}
        typed={draft.author}
        onChoose={(author) => type({ author })}
      />
    </View>
  );
}
