import { hashKey } from '@tanstack/react-query';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Product } from '@warraq/domain/menu';

import { MAX_ROW_CHARACTERS } from '../disk';
import { queryKeys } from '../query-keys';
import type { QueryName } from '../query-keys';
import { remember } from '../remember';
import type { ProductPieces } from './product-pieces';

const SAVED_PAGES = 3;
const SAVED_RECORDS = 100;

const savedWhole: QueryName[] = ['shop', 'sections', 'counts'];
const savedLists: QueryName[] = ['orderList', 'deliveryList', 'notificationList'];
const savedRecords: QueryName[] = ['order', 'delivery', 'notification', 'cash'];

export type CacheRow =
  | { queryKey: QueryKey; data: unknown }
  | { piece: Product[] }
  | { pieceCount: number; syncCursor: string };

type NamedRow = [name: string, row: CacheRow];

/** The start of a list, as far as it fits in a row. An uncut list stays the same object. */
const firstPages = remember((list: InfiniteData<unknown>) => {
  const { pages, pageParams } = list;
  for (let count = SAVED_PAGES; count > 0; count -= 1) {
    const start = { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
    if (JSON.stringify(start).length <= MAX_ROW_CHARACTERS)
      return count < pages.length ? start : list;
  }
  return null;
});

function productRows({ pieces, syncCursor }: ProductPieces): NamedRow[] {
  return [
    ...pieces.map((piece, index): NamedRow => [`products/${index}`, { piece }]),
    ['products', { pieceCount: pieces.length, syncCursor }],
  ];
}

/** The part of the query cache that is kept on disk. */
export function toRows(queryClient: QueryClient): NamedRow[] {
  function loaded(names: QueryName[]): Query[] {
    return names
      .flatMap((name) => queryClient.getQueryCache().findAll({ queryKey: [name] }))
      .filter(({ state }) => state.data);
  }

  const latestRecords = loaded(savedRecords)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, SAVED_RECORDS);
  const records = [...loaded(savedWhole), ...latestRecords].map(({ queryKey, state }) => ({
    queryKey,
    data: state.data,
  }));
  const lists = loaded(savedLists).flatMap(({ queryKey }) => {
    const list = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
    const data = list && firstPages(list);
    return data ? [{ queryKey, data }] : [];
  });
  const products = queryClient.getQueryData<ProductPieces>(queryKeys.products);

  return [
    ...[...records, ...lists].map((row): NamedRow => [hashKey(row.queryKey), row]),
    ...(products ? productRows(products) : []),
  ];
}

export function restoreRows(queryClient: QueryClient, rows: ReadonlyMap<string, CacheRow>): void {
  for (const row of rows.values()) {
    if ('queryKey' in row) queryClient.setQueryData(row.queryKey, row.data);
    if ('pieceCount' in row) {
      const pieces = Array.from({ length: row.pieceCount }, (_, index) =>
        rows.get(`products/${index}`),
      ).flatMap((saved) => (saved && 'piece' in saved ? [saved.piece] : []));
      // No delta would bring back a missing piece, so the menu is then fetched anew.
      if (pieces.length < row.pieceCount) continue;
      const products: ProductPieces = { pieces, syncCursor: row.syncCursor };
      queryClient.setQueryData(queryKeys.products, products);
    }
  }
}
