import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { List } from '../ui/List';
import type { MenuFilter } from './menu-filter';
import { isProduct } from './menu-rows';
import type { MenuRow } from './menu-rows';
import { ProductRow } from './ProductRow';
import { SectionHeading } from './SectionHeading';

// The list works out a place for every row that it is given, so it gets more only as it scrolls.
const FIRST_ROWS = 100;

interface MenuListProps {
  rows: MenuRow[];
  /** A new one starts the list at its top. */
  filter: MenuFilter;
  selectedIds: ReadonlySet<string> | null;
  onToggle: (productId: string) => void;
  onSectionOptions: (sectionId: string) => void;
  onRefresh: () => Promise<unknown>;
  /** Shown after the rows. */
  children: ReactNode;
}

export function MenuList({
  rows,
  filter,
  selectedIds,
  onToggle,
  onSectionOptions,
  onRefresh,
  children,
}: MenuListProps): ReactNode {
  const list = useRef<FlashListRef<MenuRow>>(null);
  const [rowsGiven, setRowsGiven] = useState(FIRST_ROWS);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function giveMoreRows(): void {
    if (rowsGiven < rows.length) setRowsGiven(rowsGiven * 2);
  }

  function renderRow({ item: row, index }: { item: MenuRow; index: number }): ReactElement {
    return isProduct(row) ? (
      <ProductRow
        product={row}
        isFirst={!isProduct(rows[index - 1])}
        isLast={!isProduct(rows[index + 1])}
        selected={selectedIds?.has(row.id)}
        onToggle={onToggle}
      />
    ) : (
      <SectionHeading section={row.section} count={row.count} onOptions={onSectionOptions} />
    );
  }

  return (
    <List
      ref={list}
      data={rows.slice(0, rowsGiven)}
      keyExtractor={({ id }) => id}
      getItemType={(row) => (isProduct(row) ? 'product' : 'heading')}
      renderItem={renderRow}
      ListFooterComponent={<>{children}</>}
      onEndReached={giveMoreRows}
      onEndReachedThreshold={4}
      onRefresh={onRefresh}
    />
  );
}
