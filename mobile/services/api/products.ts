import type { ProductDelta, ProductList } from '@warraq/domain/menu';
import type { AxiosInstance } from 'axios';

import { asTransfer } from './transfer';

export async function fetchProducts(http: AxiosInstance): Promise<ProductList> {
  return (await http.get<ProductList>('/products', asTransfer)).data;
}

/** After an import, the reply may be as large as the whole menu. */
export async function fetchProductChanges(
  http: AxiosInstance,
  since: string,
): Promise<ProductDelta> {
  return (await http.get<ProductDelta>('/products/changes', { ...asTransfer, params: { since } }))
    .data;
}
