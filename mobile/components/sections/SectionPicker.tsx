import { sectionName } from '@warraq/domain/menu';
import type { Section } from '@warraq/domain/menu';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Sheet } from '../ui/Sheet';
import { NewSectionSheet } from './NewSectionSheet';

interface SectionPickerProps {
  title: string;
  subtitle?: string;
  sections: Section[];
  chosenId: string | null;
  onChoose: (sectionId: string) => void;
  onClose: () => void;
}

/** Chooses a section, or makes one on the spot. With none to choose from, it starts there. */
export function SectionPicker({
  sections,
  chosenId,
  onChoose,
  onClose,
  ...heading
}: SectionPickerProps): ReactNode {
  const { t, language } = useLocale();
  const [making, setMaking] = useState(sections.length === 0);

  function choose(sectionId: string): void {
    onClose();
    onChoose(sectionId);
  }

  if (making) return <NewSectionSheet sections={sections} onAdded={choose} onCancel={onClose} />;
  return (
    <Sheet
      {...heading}
      icon="albums-outline"
      tone="amber"
      onClose={onClose}
      footer={
        <Button
          variant="tinted"
          icon="add"
          label={t('menu.sections.new')}
          onPress={() => setMaking(true)}
        />
      }
    >
      {sections.map((section) => (
        <ChoiceRow
          key={section.id}
          label={sectionName(section, language)}
          selected={section.id === chosenId}
          onPress={() => choose(section.id)}
        />
      ))}
    </Sheet>
  );
}
