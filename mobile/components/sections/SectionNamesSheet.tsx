import type { NewSection } from '@warraq/domain/menu-changes';
import { useState } from 'react';
import type { ReactNode } from 'react';

import type { CheckedForm } from '../../hooks/ui/useCheckedForm';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { DiscardDialog } from '../ui/DiscardDialog';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface SectionNamesSheetProps {
  title: string;
  saveLabel: string;
  form: CheckedForm<{ nameAr: string; nameEn: string }, NewSection>;
  onSave: (names: NewSection) => void;
  onClose: () => void;
}

export function SectionNamesSheet({
  title,
  saveLabel,
  form,
  onSave,
  onClose,
}: SectionNamesSheetProps): ReactNode {
  const { t } = useLocale();
  const [askingToDiscard, setAskingToDiscard] = useState(false);
  const save = (): void => form.submit(onSave);

  return (
    <Sheet
      icon="albums-outline"
      tone="amber"
      title={title}
      onClose={form.isDirty ? () => setAskingToDiscard(true) : onClose}
      footer={<Button label={saveLabel} onPress={save} />}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="nameAr"
        label={t('menu.sections.name')}
        placeholder={t('menu.sections.namePlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <FormTextField
        optional
        ltr
        control={form.control}
        name="nameEn"
        label={t('menu.sections.englishName')}
        hint={t('menu.sections.englishNameHint')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <DiscardDialog
        visible={askingToDiscard}
        onConfirm={onClose}
        onCancel={() => setAskingToDiscard(false)}
      />
    </Sheet>
  );
}
