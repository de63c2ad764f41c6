import { useState } from 'react';

import { useEdits } from '../../hooks/useEdits';
import type { OptimisticProduct } from '../../services/edits/optimistic';

export interface RepricedProduct {
  id: string;
  name: string;
  before: number;
  after: number;
}

export interface Repricing {
  /** Those whose prices the seller is about to change, at their latest. */
  products: OptimisticProduct[];
  start: (products: OptimisticProduct[]) => void;
  cancel: () => void;
  apply: (changes: RepricedProduct[]) => void;
  /** The last changes, for as long as they can be undone. */
  made: RepricedProduct[];
  undo: () => void;
  keep: () => void;
}

export function useRepricing(allProducts: OptimisticProduct[]): Repricing {
  const { queuePrices } = useEdits();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const [made, setMade] = useState<RepricedProduct[]>([]);

  function apply(changes: RepricedProduct[]): void {
    queuePrices(changes.map(({ id, after }) => ({ id, price: after })));
    setIds(null);
    setMade(changes);
  }

  /** A price that has changed again since, here or on another phone, is left as it is. */
  function undo(): void {
    const prices = new Map(allProducts.map(({ id, price }) => [id, price]));
    const untouched = made.filter(({ id, after }) => prices.get(id) === after);
    if (untouched.length > 0)
      queuePrices(untouched.map(({ id, before }) => ({ id, price: before })));
    setMade([]);
  }

  return {
    products: ids ? allProducts.filter(({ id }) => ids.has(id)) : [],
    start: (products) => setIds(new Set(products.map(({ id }) => id))),
    cancel: () => setIds(null),
    apply,
    made,
    undo,
    keep: () => setMade([]),
  };
}
