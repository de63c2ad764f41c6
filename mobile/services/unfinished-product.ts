import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Disk } from '../stores/disk';
import type { ProductDraft } from './menu/product-draft';

/** What the product editor held when the seller left the app, which a cheap phone may then end. */
export interface UnfinishedProduct {
  /** Null for a new product. */
  productId: string | null;
  fields: Partial<ProductDraft>;
  hasChanges: boolean;
}

export type UnfinishedProductStore = StoreApi<UnfinishedProduct | null>;

export async function loadUnfinishedProduct(disk: Disk): Promise<UnfinishedProductStore> {
  const table = await disk.openTable<UnfinishedProduct>('unfinished', 1);
  const store = createStore(() => table.rows.get('product') ?? null);
  store.subscribe((product) => void table.save(product ? [['product', product]] : []));
  return store;
}
