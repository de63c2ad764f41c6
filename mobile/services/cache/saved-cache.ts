import type { QueryClient } from '@tanstack/react-query';
import type { Shop } from '@warraq/domain/shop';

import type { Unsubscribe } from '../../device/device';
import type { Disk } from '../../stores/disk';
import { restoreRows, toRows } from './cache-rows';
import type { CacheRow } from './cache-rows';
import { restoreVersion1 } from './restore-version-1';
import type { Version1Row } from './restore-version-1';

export interface SavedCache {
  /** Writes the saved queries to disk, now and whenever one changes. */
  keepSaving: () => Unsubscribe;
  clear: () => Promise<void>;
}

/** Fills the query cache with what was saved for the signed-in shop, if there is one. */
export async function loadSavedCache(
  disk: Disk,
  queryClient: QueryClient,
  signedInShopId: string | undefined,
): Promise<SavedCache> {
  const table = await disk.openTable<CacheRow, Version1Row>('cache', 2);

  function clear(): Promise<void> {
    queryClient.clear();
    return table.save([]);
  }

  function keepSaving(): Unsubscribe {
    void table.save(toRows(queryClient));
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && event.query.meta?.saved) {
        void table.save(toRows(queryClient));
      }
    });
  }

  restoreVersion1(queryClient, table.olderRows);
  restoreRows(queryClient, table.rows);
  const savedShop = queryClient.getQueryData<Shop>(['shop']);
  if (!savedShop || savedShop.id !== signedInShopId) void clear();

  return { keepSaving, clear };
}
