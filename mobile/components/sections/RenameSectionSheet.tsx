import type { Section } from '@warraq/domain/menu';
import { newSectionSchema } from '@warraq/domain/menu-changes';
import type { NewSection } from '@warraq/domain/menu-changes';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { changedFields } from '../../services/edits/changed-fields';
import { SectionNamesSheet } from './SectionNamesSheet';

interface RenameSectionSheetProps {
  sections: Section[];
  section: Section;
  onClose: () => void;
}

export function RenameSectionSheet({
  sections,
  section,
  onClose,
}: RenameSectionSheetProps): ReactNode {
  const { t } = useLocale();
  const { queueSectionChanges } = useEdits();
  const [opened] = useState(section);
  const form = useCheckedForm(newSectionSchema, {
    nameAr: opened.nameAr,
    nameEn: opened.nameEn ?? '',
  });

  function rename(names: NewSection): void {
    queueSectionChanges(opened.id, changedFields(opened, names));
    onClose();
  }

  return (
    <SectionNamesSheet
      title={t('menu.sections.renameTitle')}
      saveLabel={t('common.save')}
      form={form}
      others={sections.filter(({ id }) => id !== opened.id)}
      onSave={rename}
      onClose={onClose}
    />
  );
}
