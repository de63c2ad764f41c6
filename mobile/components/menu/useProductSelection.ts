import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { useBackButton } from '../../hooks/ui/useBackButton';
import type { OptimisticProduct } from '../../services/edits/optimistic';

export interface ProductSelection {
  /** Null while the seller is not selecting. It outlasts a change of search or filter. */
  ids: ReadonlySet<string> | null;
  /** Always the same function, so that a tap redraws only its own row. */
  toggle: (id: string) => void;
  add: (products: OptimisticProduct[]) => void;
  selectNone: () => void;
  end: () => void;
}

export function useProductSelection(): ProductSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isFocused = useIsFocused();

  const toggle = useCallback((id: string) => {
    setIds((current) => {
      const next = new Set(current);
      if (next.has(id)) next.delete(id);
      else next.add(id);
      return next;
    });
  }, []);

  const end = useCallback(() => setIds(null), []);
  useBackButton(isFocused && ids !== null ? end : undefined);

  return {
    ids,
    toggle,
    add: (products) => setIds(new Set([...(ids ?? []), ...products.map(({ id }) => id)])),
    selectNone: () => setIds(new Set()),
    end,
  };
}
