import { sectionName } from '@warraq/domain/menu';
import type { Section } from '@warraq/domain/menu';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useFieldError } from '../../hooks/ui/useFieldError';
import { useLocale } from '../../i18n/useLocale';
import { SectionPicker } from '../sections/SectionPicker';
import { SelectField } from '../ui/SelectField';
import type { ProductFields } from './useProductEditor';

/** On a small phone, a longer name drops to a line of its own. */
const SHORT_NAME_LENGTH = 9;

interface SectionFieldProps {
  form: ProductFields;
  sections: Section[];
}

export function SectionField({ form, sections }: SectionFieldProps): ReactNode {
  const { t, language } = useLocale();
  const [choosing, setChoosing] = useState(false);
  const {
    field: { value, onChange, ref: focusRef },
    fieldState,
  } = useController({ control: form.control, name: 'sectionId' });
  const error = useFieldError(fieldState.error);
  const section = sections.find(({ id }) => id === value);
  const name = section && sectionName(section, language);
  const isLong = name !== undefined && name.length > SHORT_NAME_LENGTH;

  return (
    <View className={`flex-1 ${isLong ? 'min-w-40' : 'min-w-32'}`}>
      <SelectField
        label={t('menu.editor.section')}
        value={name}
        placeholder={t(sections.length === 0 ? 'common.add' : 'menu.editor.choose')}
        error={error}
        focusRef={focusRef}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <SectionPicker
          title={t('menu.editor.chooseSection')}
          sections={sections}
          chosenId={value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
