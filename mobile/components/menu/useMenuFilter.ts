import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { Menu } from '../../services/menu/menu';
import { noFilter } from './menu-filter';
import type { MenuFilter } from './menu-filter';

const TYPING_PAUSE_MS = 200;

export interface MenuFiltering {
  filter: MenuFilter;
  /** What the search well holds. It reaches the filter when the typing pauses. */
  typed: string;
  type: (text: string) => void;
  change: (changes: Partial<MenuFilter>) => void;
  clear: () => void;
}

export function useMenuFilter({ sections, products }: Menu): MenuFiltering {
  const [filter, setFilter] = useState(noFilter);
  const [typed, setTyped] = useState('');

  function change(changes: Partial<MenuFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  const searchAfterPause = useDebouncedCallback(
    (search: string) => change({ search }),
    TYPING_PAUSE_MS,
  );

  function type(text: string): void {
    setTyped(text);
    searchAfterPause(text);
  }

  function clear(): void {
    searchAfterPause.cancel();
    setTyped('');
    setFilter(noFilter);
  }

  if (filter.sectionId !== null && !sections.some(({ id }) => id === filter.sectionId)) {
    change({ sectionId: null });
  }
  // An empty menu has no chips or search well to clear a filter with.
  if (products.length === 0 && filter !== noFilter) {
    setTyped('');
    setFilter(noFilter);
  }

  return { filter, typed, type, change, clear };
}
