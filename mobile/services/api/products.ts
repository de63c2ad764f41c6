import type { ProductDelta, ProductList } from '@warraq/domain/menu';
import type { BulkProductChanges, NewProduct, ProductChanges } from '@warraq/domain/menu-changes';
import type { AxiosInstance } from 'axios';

import { TRANSFER_TIMEOUT_MS } from './client';

export async function fetchProducts(http: AxiosInstance): Promise<ProductList> {
  return (await http.get<ProductList>('/products', { timeout: TRANSFER_TIMEOUT_MS })).data;
}

/** `patient` allows for a reply as large as a whole menu, as after an import. */
export async function fetchProductChanges(
  http: AxiosInstance,
  since: string,
  { patient }: { patient: boolean },
): Promise<ProductDelta> {
  const timeout = patient ? TRANSFER_TIMEOUT_MS : undefined;
  return (await http.get<ProductDelta>('/products/changes', { params: { since }, timeout })).data;
}

export async function createProduct(
  http: AxiosInstance,
  id: string,
  product: NewProduct,
): Promise<void> {
  await http.put(`/products/${id}`, product);
}

export async function changeProduct(
  http: AxiosInstance,
  id: string,
  changes: ProductChanges,
): Promise<void> {
  await http.patch(`/products/${id}`, changes);
}

export async function changeProducts(
  http: AxiosInstance,
  changes: BulkProductChanges,
): Promise<void> {
  await http.patch('/products', changes, { timeout: TRANSFER_TIMEOUT_MS });
}

export async function deleteProduct(http: AxiosInstance, id: string): Promise<void> {
  await http.delete(`/products/${id}`);
}

export async function createProducts(
  http: AxiosInstance,
  items: (NewProduct & { id: string })[],
): Promise<void> {
  await http.put('/products', { items }, { timeout: TRANSFER_TIMEOUT_MS });
}

export async function setPrices(
  http: AxiosInstance,
  items: { id: string; price: number }[],
): Promise<void> {
  await http.put('/products/prices', { items }, { timeout: TRANSFER_TIMEOUT_MS });
}

export async function deleteProducts(http: AxiosInstance, ids: string[]): Promise<void> {
  await http.delete('/products', { data: { ids }, timeout: TRANSFER_TIMEOUT_MS });
}
