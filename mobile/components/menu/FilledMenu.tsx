import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { filterProducts } from '../../services/menu/menu-filter';
import { TabScreen } from '../ui/TabScreen';
import { describeMenu } from './describe-menu';
import { MenuActions } from './MenuActions';
import { MenuFilters } from './MenuFilters';
import { MenuList } from './MenuList';
import { MenuSectionOptions } from './MenuSectionOptions';
import { NoMatches } from './NoMatches';
import { SelectionActions } from './SelectionActions';
import { SelectionBar } from './SelectionBar';
import { useMenuFilter } from './useMenuFilter';
import { useProductSelection } from './useProductSelection';

interface FilledMenuProps {
  menu: Menu;
  onRefresh: () => Promise<unknown>;
}

export function FilledMenu({ menu, onRefresh }: FilledMenuProps): ReactNode {
  const { t } = useLocale();
  const filtering = useMenuFilter();
  const selection = useProductSelection();
  const [optionsSectionId, setOptionsSectionId] = useState<string | null>(null);

  const { filter } = filtering;
  const { ids: selectedIds } = selection;
  const matches = filterProducts(menu.products, filter);
  const selected = selectedIds && menu.products.filter(({ id }) => selectedIds.has(id));
  const optionsSection = menu.sections.find(({ id }) => id === optionsSectionId);

  const frame = selected
    ? {
        title: t('menu.selection.title'),
        subtitle: t('menu.selection.count', { count: selected.length }),
        action: <SelectionActions selection={selection} matches={matches} />,
        pinned: (
          <SelectionBar sections={menu.sections} selected={selected} onDone={selection.end} />
        ),
      }
    : {
        title: t('menu.title'),
        subtitle: describeMenu(menu, t),
        action: <MenuActions sectionId={filter.sectionId} onSelect={selection.selectNone} />,
      };

  return (
    <TabScreen {...frame} controls={<MenuFilters menu={menu} filtering={filtering} />}>
      {matches.length === 0 ? (
        <NoMatches onClear={filtering.clear} />
      ) : (
        <MenuList
          sections={menu.sections}
          products={matches}
          filter={filter}
          selectedIds={selectedIds}
          onToggle={selection.toggle}
          onSectionOptions={setOptionsSectionId}
          onRefresh={onRefresh}
        />
      )}
      {optionsSection && (
        <MenuSectionOptions
          menu={menu}
          section={optionsSection}
          matches={matches}
          onSelect={selection.add}
          onClose={() => setOptionsSectionId(null)}
        />
      )}
    </TabScreen>
  );
}
