import { sectionName } from '@warraq/domain/menu';
import { schoolLabel } from '@warraq/domain/school-words';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { statusFilters } from '../../services/menu/menu-filter';
import { FilterChip } from '../ui/FilterChip';
import { FilterRow } from '../ui/FilterRow';
import { SearchWell } from '../ui/SearchWell';
import { SectionFilterSheet } from './SectionFilterSheet';
import { StageFilterSheet } from './StageFilterSheet';
import type { MenuFiltering } from './useMenuFilter';

interface MenuFiltersProps {
  menu: Menu;
  filtering: MenuFiltering;
}

export function MenuFilters({ menu, filtering }: MenuFiltersProps): ReactNode {
  const { t, language } = useLocale();
  const [sheet, setSheet] = useState<'stage' | 'section' | null>(null);
  const { filter, typed, type, change } = filtering;
  const school = { stage: filter.stage ?? 'none', grade: filter.grade, branch: null } as const;
  const section = menu.sections.find(({ id }) => id === filter.sectionId);
  const close = (): void => setSheet(null);

  return (
    <>
      <SearchWell label={t('menu.search')} value={typed} onChangeText={type} />
      <FilterRow>
        {statusFilters.map((status) => (
          <FilterChip
            key={status}
            label={t(`menu.filter.status.${status}`)}
            selected={filter.status === status}
            onPress={() => change({ status })}
          />
        ))}
        <FilterChip
          icon="chevron-down"
          label={schoolLabel(school, language) ?? t('menu.filter.stage')}
          selected={filter.stage !== null}
          onPress={() => setSheet('stage')}
        />
        <FilterChip
          icon="chevron-down"
          label={section ? sectionName(section, language) : t('menu.editor.section')}
          selected={filter.sectionId !== null}
          onPress={() => setSheet('section')}
        />
      </FilterRow>
      {sheet === 'stage' && (
        <StageFilterSheet
          products={menu.products}
          filter={filter}
          onChange={change}
          onClose={close}
        />
      )}
      {sheet === 'section' && (
        <SectionFilterSheet menu={menu} filter={filter} onChange={change} onClose={close} />
      )}
    </>
  );
}
