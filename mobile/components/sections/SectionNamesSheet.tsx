import type { FieldErrorCode } from '@warraq/domain/field-errors';
import type { Section } from '@warraq/domain/menu';
import type { NewSection } from '@warraq/domain/menu-changes';
import { useState } from 'react';
import type { ReactNode } from 'react';

import type { CheckedForm } from '../../hooks/ui/useCheckedForm';
import { useLocale } from '../../i18n/useLocale';
import { sectionNamed } from '../menu/twins';
import { Button } from '../ui/Button';
import { DiscardDialog } from '../ui/DiscardDialog';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const nameFields = ['nameAr', 'nameEn'] as const;

interface SectionNamesSheetProps {
  title: string;
  saveLabel: string;
  form: CheckedForm<{ nameAr: string; nameEn: string }, NewSection>;
  /** The sections whose names are taken. */
  others: Section[];
  onSave: (names: NewSection) => void;
  onClose: () => void;
}

export function SectionNamesSheet({
  title,
  saveLabel,
  form,
  others,
  onSave,
  onClose,
}: SectionNamesSheetProps): ReactNode {
  const { t } = useLocale();
  const [askingToDiscard, setAskingToDiscard] = useState(false);

  function save(): void {
    form.submit((names) => {
      const taken = nameFields.find((field) => names[field] && sectionNamed(others, names[field]));
      if (taken) form.setError(taken, { message: 'section_exists' satisfies FieldErrorCode });
      else onSave(names);
    });
  }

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
