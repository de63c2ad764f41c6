import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { usePreferences } from '../../hooks/usePreferences';
import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { RepriceSheet } from '../repricing/RepriceSheet';
import { UndoBar } from '../repricing/UndoBar';
import { useRepricing } from '../repricing/useRepricing';
import { SearchWell } from '../ui/SearchWell';
import { TabScreen } from '../ui/TabScreen';
import { describeMenu } from './describe-menu';
import { FirstProduct } from './FirstProduct';
import { isProduct, menuRows } from './menu-rows';
import { MenuActions } from './MenuActions';
import { MenuFilters } from './MenuFilters';
import { MenuList } from './MenuList';
import { MenuSectionOptions } from './MenuSectionOptions';
import { NoMatches } from './NoMatches';
import { PhotoRound } from './PhotoRound';
import { SelectionActions } from './SelectionActions';
import { SelectionBar } from './SelectionBar';
import { useMenuFilter } from './useMenuFilter';
import { useProductSelection } from './useProductSelection';
import { useSteadyMatches } from './useSteadyMatches';

interface LoadedMenuProps {
  menu: Menu;
  onRefresh: () => Promise<unknown>;
}

export function LoadedMenu({ menu, onRefresh }: LoadedMenuProps): ReactNode {
  const { t } = useLocale();
  const { menuByGrade: byGrade } = usePreferences();
  const filtering = useMenuFilter(menu);
  const { filter } = filtering;
  const { matches, dropLeftovers } = useSteadyMatches(menu, filter);
  const selection = useProductSelection();
  const repricing = useRepricing(menu.products);
  const [optionsSectionId, setOptionsSectionId] = useState<string | null>(null);

  const { ids: selectedIds } = selection;
  const hasProducts = menu.products.length > 0;
  // React Compiler alone would list the whole menu again for each letter typed or product selected.
  const rows = useMemo(
    () => menuRows({ sections: menu.sections, products: matches }, filter, { byGrade }),
    [menu.sections, matches, filter, byGrade],
  );
  const selected = selectedIds && menu.products.filter(({ id }) => selectedIds.has(id));
  const optionsSection = menu.sections.find(({ id }) => id === optionsSectionId);

  const frame = selected
    ? {
        title: t('menu.selection.title'),
        subtitle: t('menu.selection.count', { count: selected.length }),
        action: <SelectionActions selection={selection} matches={matches} />,
        pinned: selected.length > 0 && (
          <SelectionBar
            sections={menu.sections}
            selected={selected}
            onReprice={() => repricing.start(selected)}
            onDone={selection.end}
          />
        ),
      }
    : {
        title: t('menu.title'),
        subtitle: describeMenu(menu, t),
        action: (
          <MenuActions
            sectionId={filter.sectionId}
            onSelect={hasProducts ? selection.selectNone : undefined}
          />
        ),
        pinned: repricing.made.length > 0 && <UndoBar repricing={repricing} />,
      };

  return (
    <TabScreen
      {...frame}
      controls={
        hasProducts && (
          <SearchWell
            label={t('menu.search')}
            value={filtering.typed}
            onChangeText={filtering.type}
          />
        )
      }
      lead={
        <>
          {hasProducts && <MenuFilters menu={menu} filter={filter} onChange={filtering.change} />}
          {filter.status === 'noPhoto' && <PhotoRound listed={rows.filter(isProduct)} />}
        </>
      }
    >
      <MenuList
        rows={rows}
        filter={filter}
        selectedIds={selectedIds}
        onToggle={selection.toggle}
        onSectionOptions={setOptionsSectionId}
        onRefresh={() => onRefresh().then(dropLeftovers)}
      >
        {!hasProducts && <FirstProduct underSections={rows.length > 0} />}
        {hasProducts && rows.length === 0 && <NoMatches onClear={filtering.clear} />}
      </MenuList>
      {optionsSection && (
        <MenuSectionOptions
          menu={menu}
          section={optionsSection}
          matches={matches}
          onSelect={selection.add}
          onReprice={repricing.start}
          onClose={() => setOptionsSectionId(null)}
        />
      )}
      {repricing.products.length > 0 && (
        <RepriceSheet repricing={repricing} onDone={selection.end} />
      )}
    </TabScreen>
  );
}
