import { runServices } from './run-services';
import type { TestServer } from './test-server';

export const pen = { name: 'Blue pen', price: 500, kind: 'stationery' } as const;

/** An open shop with one product at 1,000, signed in on a phone that has synced. */
export async function shopOnPhone({ url, openShop }: TestServer) {
  const seller = await openShop();
  const product = await seller.addProduct({ price: 1_000 });
  const app = await runServices(url, seller);
  return { seller, product, app };
}
