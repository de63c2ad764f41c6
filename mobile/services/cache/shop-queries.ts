import { QueryObserver } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import type { Section } from '@warraq/domain/menu';
import type { Shop } from '@warraq/domain/shop';

import type { Unsubscribe } from '../../device/device';
import { fetchProductChanges, fetchProducts } from '../api/products';
import { hasCode } from '../api/request-error';
import { fetchSections } from '../api/sections';
import { fetchShop } from '../api/shop';
import type { Core } from '../core';
import { refreshChanged } from '../query-client';
import { queryKeys } from '../query-keys';
import { stopTogether } from '../stop-together';
import { applyDelta, cutIntoPieces } from './product-pieces';
import type { ProductPieces } from './product-pieces';

interface Query<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  structuralSharing?: boolean;
}

export function shopQuery({ http }: Core): Query<Shop> {
  return { queryKey: queryKeys.shop, queryFn: () => fetchShop(http) };
}

export function sectionsQuery({ http }: Core): Query<Section[]> {
  return { queryKey: queryKeys.sections, queryFn: () => fetchSections(http) };
}

async function fetchLatestProducts({ http, queryClient }: Core): Promise<ProductPieces> {
  const state = queryClient.getQueryState<ProductPieces>(queryKeys.products);
  if (!state?.data) return cutIntoPieces(await fetchProducts(http));
  try {
    // Most deltas are tiny, so only a second try waits long.
    const patient = state.fetchFailureCount > 0;
    const delta = await fetchProductChanges(http, state.data.syncCursor, { patient });
    return applyDelta(state.data, delta);
  } catch (error) {
    if (!hasCode(error, 'cursor_expired')) throw error;
    return cutIntoPieces(await fetchProducts(http));
  }
}

export function productsQuery(core: Core): Query<ProductPieces> {
  return {
    queryKey: queryKeys.products,
    queryFn: () => fetchLatestProducts(core),
    // applyDelta already keeps what is unchanged, without comparing thousands of products.
    structuralSharing: false,
  };
}

/** Keeps these current while no screen shows them, so that they can be edited offline later. */
export function followShopAndMenu(core: Core): Unsubscribe {
  const { queryClient } = core;
  let language = queryClient.getQueryData<Shop>(queryKeys.shop)?.language;

  // The server words notifications, old ones too, in the shop's language.
  function followLanguage(shop: Shop | undefined): void {
    if (!shop || shop.language === language) return;
    language = shop.language;
    refreshChanged(queryClient, [{ kind: 'notifications' }]);
  }

  return stopTogether([
    new QueryObserver(queryClient, shopQuery(core)).subscribe(({ data }) => followLanguage(data)),
    new QueryObserver(queryClient, sectionsQuery(core)).subscribe(() => undefined),
    new QueryObserver(queryClient, productsQuery(core)).subscribe(() => undefined),
  ]);
}
