import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { OptimisticProduct } from '../../services/edits/optimistic';
import type { Menu } from '../../services/menu/menu';
import { filterProducts } from './menu-filter';
import type { MenuFilter } from './menu-filter';

interface Listing {
  menu: Menu;
  filter: MenuFilter;
  matches: OptimisticProduct[];
}

function listingOf(menu: Menu, filter: MenuFilter, kept: OptimisticProduct[] = []): Listing {
  const fitting = filterProducts(menu, filter);
  if (kept.length === 0 || fitting.length === menu.products.length) {
    return { menu, filter, matches: fitting };
  }
  const ids = new Set([...fitting, ...kept].map(({ id }) => id));
  return { menu, filter, matches: menu.products.filter(({ id }) => ids.has(id)) };
}

/**
 * The products that pass the filter, and the leftovers that passed it earlier, so that no row slides
 * under a finger. Leftovers go when the filter changes or the seller leaves the tab.
 */
export function useSteadyMatches(
  menu: Menu,
  filter: MenuFilter,
): { matches: OptimisticProduct[]; dropLeftovers: () => void } {
  const [listing, setListing] = useState(() => listingOf(menu, filter));
  if (listing.filter !== filter) setListing(listingOf(menu, filter));
  else if (listing.menu !== menu) setListing(listingOf(menu, filter, listing.matches));

  const dropLeftovers = useCallback(
    () => setListing((last) => listingOf(last.menu, last.filter)),
    [],
  );
  useFocusEffect(useCallback(() => dropLeftovers, [dropLeftovers]));

  return { matches: listing.matches, dropLeftovers };
}
