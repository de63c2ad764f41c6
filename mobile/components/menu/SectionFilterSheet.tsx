import { sectionName } from '@warraq/domain/menu';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Sheet } from '../ui/Sheet';
import { filterProducts } from './menu-filter';
import type { MenuFilter } from './menu-filter';
import { groupBySection } from './menu-rows';

interface SectionFilterSheetProps {
  menu: Menu;
  filter: MenuFilter;
  onChange: (changes: Partial<MenuFilter>) => void;
  onClose: () => void;
}

/** The way to a section that lies thousands of rows down. */
export function SectionFilterSheet({
  menu,
  filter,
  onChange,
  onClose,
}: SectionFilterSheetProps): ReactNode {
  const { t, language } = useLocale();
  const ofAnySection = filterProducts(menu, { ...filter, sectionId: null });
  const groups = groupBySection(ofAnySection);

  function choose(sectionId: string | null): void {
    onChange({ sectionId });
    onClose();
  }

  return (
    <Sheet
      icon="albums-outline"
      tone="amber"
      title={t('menu.editor.chooseSection')}
      onClose={onClose}
    >
      <ChoiceRow
        label={t('menu.filter.allSections')}
        detail={t('menu.products', { count: ofAnySection.length })}
        selected={filter.sectionId === null}
        onPress={() => choose(null)}
      />
      {menu.sections.map((section) => (
        <ChoiceRow
          key={section.id}
          label={sectionName(section, language)}
          detail={t('menu.products', { count: groups.get(section.id)?.length ?? 0 })}
          selected={filter.sectionId === section.id}
          onPress={() => choose(section.id)}
        />
      ))}
    </Sheet>
  );
}
