import type { Product } from '@warraq/domain/menu';
import type { OrderItem } from '@warraq/domain/order';

import { useEdits } from '../../../hooks/useEdits';
import { useProducts } from '../../../hooks/useMenu';

interface SellingOut {
  /** The lines' products that the menu still has in stock. */
  onSale: Product[];
  /** Call it before the order's own request: the shelf is empty whatever becomes of that. */
  markSoldOut: (products: Product[]) => void;
}

export function useSellingOut(items: OrderItem[]): SellingOut {
  const { queueBulkProductChanges } = useEdits();
  const products = useProducts().data ?? [];
  const orderedIds = new Set(items.map(({ productId }) => productId));
  return {
    onSale: products.filter(({ id, soldOut }) => !soldOut && orderedIds.has(id)),
    markSoldOut(chosen) {
      if (chosen.length > 0)
        queueBulkProductChanges({ ids: chosen.map(({ id }) => id), soldOut: true });
    },
  };
}
