import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { OptimisticProduct, OptimisticSection } from '../../services/edits/optimistic';
import { isFiltering } from '../../services/menu/menu-filter';
import type { MenuFilter } from '../../services/menu/menu-filter';
import { isHeading, menuRows } from '../../services/menu/menu-rows';
import type { MenuRow } from '../../services/menu/menu-rows';
import { List } from '../ui/List';
import { ProductRow } from './ProductRow';
import { SectionHeading } from './SectionHeading';

// The list works out a place for every row that it is given, so it gets more only as it scrolls.
const FIRST_ROWS = 100;

interface MenuListProps {
  sections: OptimisticSection[];
  /** Those that pass the filter. */
  products: OptimisticProduct[];
  filter: MenuFilter;
  selectedIds: ReadonlySet<string> | null;
  onToggle: (productId: string) => void;
  onSectionOptions: (sectionId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function MenuList({
  sections,
  products,
  filter,
  selectedIds,
  onToggle,
  onSectionOptions,
  onRefresh,
}: MenuListProps): ReactNode {
  const list = useRef<FlashListRef<MenuRow>>(null);
  const [rowsGiven, setRowsGiven] = useState(FIRST_ROWS);
  const rows = menuRows(sections, products, { withEmptySections: !isFiltering(filter) });

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function giveMoreRows(): void {
    if (rowsGiven < rows.length) setRowsGiven(rowsGiven * 2);
  }

  function renderRow({ item: row }: { item: MenuRow }): ReactElement {
    return isHeading(row) ? (
      <SectionHeading section={row.section} count={row.count} onOptions={onSectionOptions} />
    ) : (
      <ProductRow product={row} selected={selectedIds?.has(row.id)} onToggle={onToggle} />
    );
  }

  return (
    <List
      ref={list}
      data={rows.slice(0, rowsGiven)}
      keyExtractor={({ id }) => id}
      getItemType={(row) => (isHeading(row) ? 'heading' : 'product')}
      renderItem={renderRow}
      onEndReached={giveMoreRows}
      onEndReachedThreshold={4}
      onRefresh={onRefresh}
    />
  );
}
