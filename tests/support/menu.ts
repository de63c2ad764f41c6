import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';

import { ok } from './caller';
import type { Seller } from './seller';
import { storedProducts } from './stored';

/** Waits until the server holds just these products, in the order of their names. */
export function untilStored(seller: Seller, products: Record<string, unknown>[]) {
  return waitFor(async () => expect(await storedProducts(seller)).toMatchObject(products));
}

/** Imports "Pen 0001", "Pen 0002" and so on, dealt out among the sections. */
export async function stockPens({ api }: Seller, { products = 1, sections = 1 }) {
  const rows = Array.from(
    { length: products },
    (_, index) => `Pen ${String(index + 1).padStart(4, '0')},Shelf ${(index % sections) + 1},500`,
  );
  const form = new FormData();
  form.append('file', new File([['name,section,price', ...rows].join('\n')], 'pens.csv'));
  await ok(api.post('/products/import', form));
}
