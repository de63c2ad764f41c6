import { sectionName } from '@warraq/domain/menu';
import { schoolLabel } from '@warraq/domain/school-words';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { FilterChip } from '../ui/FilterChip';
import { FilterRow } from '../ui/FilterRow';
import { noFilter } from './menu-filter';
import type { MenuFilter } from './menu-filter';
import { SectionFilterSheet } from './SectionFilterSheet';
import { StageFilterSheet } from './StageFilterSheet';

interface MenuFiltersProps {
  menu: Menu;
  filter: MenuFilter;
  onChange: (changes: Partial<MenuFilter>) => void;
}

export function MenuFilters({ menu, filter, onChange }: MenuFiltersProps): ReactNode {
  const { t, language } = useLocale();
  const [sheet, setSheet] = useState<'stage' | 'section' | null>(null);
  const school = { stage: filter.stage ?? 'none', grade: filter.grade, branch: null } as const;
  const section = menu.sections.find(({ id }) => id === filter.sectionId);
  const sheetProps = { menu, filter, onChange, onClose: () => setSheet(null) };

  function statusChip(status: NonNullable<MenuFilter['status']>): ReactNode {
    const selected = filter.status === status;
    return (
      <FilterChip
        label={t(`menu.filter.status.${status}`)}
        selected={selected}
        onPress={() => onChange({ status: selected ? null : status })}
      />
    );
  }

  return (
    <>
      <FilterRow>
        <FilterChip
          label={t('menu.filter.all')}
          selected={filter.status === null && filter.stage === null && filter.sectionId === null}
          onPress={() => onChange({ ...noFilter, search: filter.search })}
        />
        {statusChip('soldOut')}
        {statusChip('hidden')}
        <FilterChip
          label={schoolLabel(school, language) ?? t('menu.filter.stage')}
          selected={filter.stage !== null}
          onPress={() => setSheet('stage')}
        />
        <FilterChip
          label={section ? sectionName(section, language) : t('menu.editor.section')}
          selected={filter.sectionId !== null}
          onPress={() => setSheet('section')}
        />
        {statusChip('noPhoto')}
      </FilterRow>
      {sheet === 'stage' && <StageFilterSheet {...sheetProps} />}
      {sheet === 'section' && <SectionFilterSheet {...sheetProps} />}
    </>
  );
}
