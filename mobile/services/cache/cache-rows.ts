import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { MAX_ROW_CHARACTERS } from '../../stores/disk';
import { memoize } from '../memoize';
import type { CacheRules } from './query-client';

const SAVED_PAGES = 3;
const RECENT_QUERIES = 100;
// This many products with the longest names and descriptions still fit one row on disk.
const MAX_PIECE_LENGTH = 250;

type Piece = { id: string }[];

interface QueryRow {
  queryKey: QueryKey;
  saved: CacheRules['saved'];
  data: unknown;
  /** The rows that hold `data.items`, in order. */
  pieceNames?: string[];
}

export type CacheRow = QueryRow | Piece;
type NamedRow = [name: string, row: CacheRow];

/** The start of a list, as far as it fits in a row. An uncut list stays the same object. */
const firstPages = memoize((list: InfiniteData<unknown>) => {
  const { pages, pageParams } = list;
  for (let count = SAVED_PAGES; count > 0; count -= 1) {
    const start = { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
    if (JSON.stringify(start).length <= MAX_ROW_CHARACTERS)
      return count < pages.length ? start : list;
  }
  return null;
});

/**
 * Pieces by their first id. One id in 32 starts a piece wherever it stands, so adding or removing
 * an item shifts no later piece, and only its own is written again.
 */
const cutIntoPieces = memoize((items: Piece) => {
  const pieces = new Map<string, Piece>();
  let piece: Piece = [];
  for (const item of items) {
    if (piece.length === MAX_PIECE_LENGTH || item.id.slice(-2) < '08') piece = [];
    if (piece.length === 0) pieces.set(item.id, piece);
    piece.push(item);
  }
  return pieces;
});

function rowsOf(queryClient: QueryClient, { queryHash, queryKey, meta, state }: Query): NamedRow[] {
  const row = { queryKey, saved: meta?.saved, data: state.data };
  if (row.saved === 'firstPages') {
    const list = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
    const data = list && firstPages(list);
    return data ? [[queryHash, { ...row, data }]] : [];
  }
  if (row.saved === 'inPieces') {
    const { items = [], ...data } = queryClient.getQueryData<{ items: Piece }>(queryKey) ?? {};
    const pieces = [...cutIntoPieces(items)].map(([id, piece]): NamedRow => [
      queryHash + id,
      piece,
    ]);
    return [...pieces, [queryHash, { ...row, data, pieceNames: pieces.map(([name]) => name) }]];
  }
  return [[queryHash, row]];
}

/** The part of the query cache that is kept on disk. */
export function toRows(queryClient: QueryClient): NamedRow[] {
  const queries = queryClient
    .getQueryCache()
    .getAll()
    .filter(({ meta, state }) => meta?.saved && state.data);
  const noLongerRecent = queries
    .filter(({ meta }) => meta?.saved === 'recent')
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(RECENT_QUERIES);
  return queries
    .filter((query) => !noLongerRecent.includes(query))
    .flatMap((query) => rowsOf(queryClient, query));
}

export function restoreRows(queryClient: QueryClient, rows: ReadonlyMap<string, CacheRow>): void {
  for (const row of rows.values()) {
    if (Array.isArray(row)) continue;
    const { queryKey, saved, data, pieceNames } = row;
    const pieces = pieceNames?.map((name) => rows.get(name));
    // No sync would bring back a missing piece, so the whole list is then fetched anew.
    if (pieces?.includes(undefined)) continue;
    queryClient
      .getQueryCache()
      .build(queryClient, { queryKey, meta: { saved } })
      .setData(pieces ? Object.assign({ items: pieces.flat() }, data) : data);
  }
}
