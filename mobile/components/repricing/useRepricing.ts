import { useState } from 'react';

import { useEdits } from '../../hooks/useEdits';
import { byId } from '../../services/by-id';
import type { OptimisticProduct } from '../../services/edits/optimistic';

export interface RepricedProduct {
  id: string;
  product: OptimisticProduct;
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

/** A price that has changed again since, here or on another phone, is not Undo's to change. */
function stillInForce(
  applied: Map<string, RepricedProduct>,
  products: OptimisticProduct[],
): RepricedProduct[] {
  return products
    .filter(({ id, price }) => applied.get(id)?.after === price)
    .flatMap(({ id }) => applied.get(id) ?? []);
}

export function useRepricing(allProducts: OptimisticProduct[]): Repricing {
  const { queuePrices } = useEdits();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const [applied, setApplied] = useState<Map<string, RepricedProduct> | null>(null);
  const made = applied ? stillInForce(applied, allProducts) : [];

  function apply(changes: RepricedProduct[]): void {
    queuePrices(changes.map(({ id, after }) => ({ id, price: after })));
    setIds(null);
    setApplied(byId(changes));
  }

  function undo(): void {
    queuePrices(made.map(({ id, before }) => ({ id, price: before })));
    setApplied(null);
  }

  return {
    products: ids ? allProducts.filter(({ id }) => ids.has(id)) : [],
    start: (products) => setIds(new Set(products.map(({ id }) => id))),
    cancel: () => setIds(null),
    apply,
    made,
    undo,
    keep: () => setApplied(null),
  };
}
