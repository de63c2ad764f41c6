import type { FieldErrorCode } from '@warraq/domain/field-errors';
import type { Section } from '@warraq/domain/menu';
import { newSectionSchema } from '@warraq/domain/menu-changes';
import type { NewSection } from '@warraq/domain/menu-changes';
import type { ReactNode } from 'react';

import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { hasRoomForSection } from '../menu/menu-limits';
import { SectionNamesSheet } from './SectionNamesSheet';

interface NewSectionSheetProps {
  sections: Section[];
  onAdded: (sectionId: string) => void;
  onCancel: () => void;
}

export function NewSectionSheet({ sections, onAdded, onCancel }: NewSectionSheetProps): ReactNode {
  const { t } = useLocale();
  const { queueNewSection } = useEdits();
  const form = useCheckedForm(newSectionSchema, { nameAr: '', nameEn: '' });

  function add(names: NewSection): void {
    if (hasRoomForSection(sections)) onAdded(queueNewSection(names));
    else form.setError('nameAr', { message: 'too_many_sections' satisfies FieldErrorCode });
  }

  return (
    <SectionNamesSheet
      title={t('menu.sections.new')}
      saveLabel={t('menu.sections.create')}
      form={form}
      others={sections}
      onSave={add}
      onClose={onCancel}
    />
  );
}
