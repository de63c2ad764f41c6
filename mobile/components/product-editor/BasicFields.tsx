import type { Section } from '@warraq/domain/menu';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { PhotoField } from '../ui/PhotoField';
import { SectionField } from './SectionField';
import type { ProductFields } from './useProductEditor';

/** On a small phone, a longer price takes a line of its own. */
const SHORT_PRICE_LENGTH = 6;

interface BasicFieldsProps {
  form: ProductFields;
  sections: Section[];
}

export function BasicFields({ form, sections }: BasicFieldsProps): ReactNode {
  const { t } = useLocale();
  const { control, setValue, setFocus } = form;
  const [imageUrl, photo, price] = useWatch({
    control,
    name: ['imageUrl', 'photo', 'price'],
  });

  function removePhoto(): void {
    setValue('photo', null, { shouldDirty: true });
    setValue('imageUrl', null, { shouldDirty: true });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <PhotoField
          label={t('menu.editor.photo')}
          url={imageUrl}
          waitingPhoto={photo ?? undefined}
          onPick={(picked) => setValue('photo', picked, { shouldDirty: true })}
          onRemove={removePhoto}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('menu.editor.name')}
          autoFocus={form.getValues('name') === ''}
          multiline
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('price')}
          className="flex-1"
        />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <AmountField
          control={control}
          name="price"
          label={t('menu.editor.price')}
          className={price.length > SHORT_PRICE_LENGTH ? 'w-full' : 'min-w-[140px] flex-1'}
        />
        <SectionField form={form} sections={sections} />
      </View>
    </Card>
  );
}
