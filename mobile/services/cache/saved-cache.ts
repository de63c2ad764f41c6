import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../device/device';
import type { Disk } from '../disk';
import { restoreRows, toRows } from './cache-rows';
import type { CacheRow } from './cache-rows';

export interface SavedCache {
  /** Writes each change of the query cache to disk, as this shop's. */
  keepSaving: (shopId: string) => Unsubscribe;
  clear: () => Promise<void>;
}

/** Fills the query cache with what was saved for the signed-in shop, if there is one. */
export async function loadSavedCache(
  disk: Disk,
  queryClient: QueryClient,
  signedInShopId: string | undefined,
): Promise<SavedCache> {
  const table = await disk.openTable<CacheRow & { shopId: string }>('cache', 1);
  const ownRows = new Map([...table.rows].filter(([, row]) => row.shopId === signedInShopId));
  restoreRows(queryClient, ownRows);
  void table.save(ownRows);

  return {
    keepSaving: (shopId) =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        void table.save(toRows(queryClient).map(([name, row]) => [name, { ...row, shopId }]));
      }),
    clear() {
      queryClient.clear();
      return table.save([]);
    },
  };
}
