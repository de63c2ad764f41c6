import { sectionName } from '@warraq/domain/menu';
import type { Section } from '@warraq/domain/menu';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useEdits, useToastWhenSaved } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import type { Tone } from '../../theme/tokens';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { RenameSectionSheet } from './RenameSectionSheet';

export interface SectionOption {
  icon: IconName;
  tone: Tone;
  title: string;
  offered: boolean;
  act: () => void;
}

interface SectionOptionsProps {
  menu: Menu;
  section: Section;
  /** The screen's own options, which come before Rename and Delete. */
  options: SectionOption[];
  onClose: () => void;
}

export function SectionOptions({
  menu,
  section,
  options,
  onClose,
}: SectionOptionsProps): ReactNode {
  const { t, language } = useLocale();
  const toastWhenSaved = useToastWhenSaved();
  const { queueSectionDeletion } = useEdits();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const name = sectionName(section, language);
  const count = menu.products.filter(({ sectionId }) => sectionId === section.id).length;

  function choose({ act }: SectionOption): void {
    onClose();
    act();
  }

  function remove(): void {
    onClose();
    queueSectionDeletion(section.id);
    toastWhenSaved(t('menu.sections.deleted'), [section.id]);
  }

  if (step === 'rename') {
    return <RenameSectionSheet sections={menu.sections} section={section} onClose={onClose} />;
  }
  if (step === 'delete') {
    return (
      <Dialog
        icon="trash-outline"
        tone="red"
        title={t('menu.sections.deleteTitle')}
        message={t('menu.sections.deleteMessage', { name })}
        confirmLabel={t('common.delete')}
        onConfirm={remove}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={name} subtitle={t('menu.products', { count })} onClose={onClose}>
      <RowGroup>
        {options
          .filter(({ offered }) => offered)
          .map((option) => (
            <SettingsRow
              key={option.title}
              icon={option.icon}
              tone={option.tone}
              title={option.title}
              onPress={() => choose(option)}
            />
          ))}
        <SettingsRow
          icon="create-outline"
          tone="blue"
          title={t('menu.sections.rename')}
          onPress={() => setStep('rename')}
        />
        {count === 0 ? (
          <SettingsRow
            icon="trash-outline"
            tone="red"
            title={t('menu.sections.delete')}
            onPress={() => setStep('delete')}
          />
        ) : (
          <SettingsRow
            icon="trash-outline"
            title={t('menu.sections.delete')}
            subtitle={t('menu.sections.notEmpty')}
            trailing={<Icon name="lock-closed-outline" size={18} color="quiet" />}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
