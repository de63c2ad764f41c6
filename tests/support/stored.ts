// What the server holds for a shop.
import type { Page } from '@warraq/domain/api';
import type { Product, Section } from '@warraq/domain/menu';
import type { Shop } from '@warraq/domain/shop';

import { ok } from './caller';
import type { Seller } from './seller';

export function storedShop({ api }: Seller) {
  return ok(api.get<Shop>('/shop'));
}

export async function storedSections({ api }: Seller) {
  return (await ok(api.get<Page<Section>>('/sections'))).items;
}

/** In the order of their names. */
export async function storedProducts({ api }: Seller) {
  return (await ok(api.get<Page<Product>>('/products'))).items;
}
