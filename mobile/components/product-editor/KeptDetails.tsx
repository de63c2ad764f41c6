import { kindNames, schoolLabel } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { ChosenButton } from '../menu/ChosenButton';
import type { ProductFields } from './useProductEditor';

/** The type and grade that a new product took over. Their own fields are behind the keyboard. */
export function KeptDetails({ form }: { form: ProductFields }): ReactNode {
  const { t, language } = useLocale();
  const [kind, stage, grade, branch] = useWatch({
    control: form.control,
    name: ['kind', 'stage', 'grade', 'branch'],
  });
  const words = [kindNames[language][kind], schoolLabel({ stage, grade, branch }, language)];

  return (
    <View className="flex-row">
      <ChosenButton
        icon="school"
        tone="violet"
        label={t('menu.editor.kept')}
        value={words.filter(Boolean).join(' · ')}
        onPress={() => form.setFocus('stage')}
      />
    </View>
  );
}
