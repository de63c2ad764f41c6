// What the phone keeps current with no screen open. Any other query is in its resource's hook file.
import { QueryObserver, skipToken } from '@tanstack/react-query';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { ProductList, Section } from '@warraq/domain/menu';
import type { Shop } from '@warraq/domain/shop';
import type { SyncState } from '@warraq/domain/sync';

import type { Unsubscribe } from '../../device/device';
import { fetchProductChanges, fetchProducts } from '../api/products';
import { hasCode } from '../api/request-error';
import { fetchSections } from '../api/sections';
import { fetchShop } from '../api/shop';
import type { Dependencies } from '../dependencies';
import { applyDelta, sortByName } from '../menu/product-list';
import { stopTogether } from '../stop-together';

export type Counts = SyncState['counts'] & { newOrders: number };
type SyncedProducts = Omit<ProductList, 'nextCursor'>;

/** Every sync brings these, so they are never fetched on their own. */
export const countsQuery: UseQueryOptions<Counts> = {
  queryKey: ['counts'],
  queryFn: skipToken,
  meta: { saved: 'whole' },
};

/** Saved beside the records, so that a launch's first sync brings what changed meanwhile. */
export const cursorQuery: UseQueryOptions<string> = {
  queryKey: ['syncCursor'],
  queryFn: skipToken,
  meta: { saved: 'whole' },
};

export function shopQuery({ http }: Dependencies): UseQueryOptions<Shop> {
  return {
    queryKey: ['shop'],
    queryFn: () => fetchShop(http),
    meta: { changedBy: ['shop'], saved: 'whole' },
  };
}

export function sectionsQuery({ http }: Dependencies): UseQueryOptions<Section[]> {
  return {
    queryKey: ['sections'],
    queryFn: () => fetchSections(http),
    meta: { changedBy: ['sections'], saved: 'whole' },
  };
}

export function productsQuery({ http }: Dependencies): UseQueryOptions<SyncedProducts> {
  async function fetchAll(): Promise<SyncedProducts> {
    const { items, syncCursor } = await fetchProducts(http);
    return { items: sortByName(items), syncCursor };
  }

  return {
    queryKey: ['products'],
    async queryFn({ client, queryKey }) {
      const known = client.getQueryData<SyncedProducts>(queryKey);
      if (!known) return fetchAll();
      try {
        const delta = await fetchProductChanges(http, known.syncCursor);
        return { items: applyDelta(known.items, delta), syncCursor: delta.syncCursor };
      } catch (error) {
        if (!hasCode(error, 'cursor_expired')) throw error;
        return fetchAll();
      }
    },
    // applyDelta already keeps what is unchanged, without comparing thousands of products.
    structuralSharing: false,
    meta: { changedBy: ['products'], saved: 'inPieces' },
  };
}

/** What the server last said, with no request. */
export function cached<Data>(
  deps: Dependencies,
  query: (deps: Dependencies) => UseQueryOptions<Data>,
): Data | undefined {
  return deps.queryClient.getQueryData<Data>(query(deps).queryKey);
}

/** Sync fetches again only the queries that are in use, so these are always in use. */
export function followShopQueries(deps: Dependencies): Unsubscribe {
  const { queryClient, orders, deliveries } = deps;

  function follow<Data>(query: UseQueryOptions<Data>): Unsubscribe {
    return new QueryObserver(queryClient, query).subscribe(() => undefined);
  }

  return stopTogether([
    follow(cursorQuery),
    follow(countsQuery),
    follow(orders.query),
    follow(orders.reloadQuery),
    follow(deliveries.query),
    follow(deliveries.reloadQuery),
    follow(shopQuery(deps)),
    follow(sectionsQuery(deps)),
    follow(productsQuery(deps)),
  ]);
}
