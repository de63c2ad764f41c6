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

function listingAfter(earlier: Listing, menu: Menu, filter: MenuFilter): Listing {
  if (earlier.filter !== filter) return listingOf(menu, filter);
  return earlier.menu === menu ? earlier : listingOf(menu, filter, earlier.matches);
}

/**
 * The products that pass the filter, and the leftovers that passed it earlier, so that no row slides
 * under a finger. Leftovers go when the filter changes or the seller leaves the tab.
 */
export function useSteadyMatches(
  menu: Menu,
  filter: MenuFilter,
): { matches: OptimisticProduct[]; dropLeftovers: () => void } {
  const [earlier, setListing] = useState(() => listingOf(menu, filter));
  const listing = listingAfter(earlier, menu, filter);
  if (listing !== earlier) setListing(listing);

  const dropLeftovers = useCallback(
    () => setListing((last) => listingOf(last.menu, last.filter)),
    [],
  );
  useFocusEffect(useCallback(() => dropLeftovers, [dropLeftovers]));

  return { matches: listing.matches, dropLeftovers };
}
