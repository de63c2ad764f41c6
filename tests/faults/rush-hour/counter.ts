import type { Product } from '@warraq/domain/menu';
import { segmentOf } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';
import { cached, productsQuery } from '@warraq/mobile/services/cache/shop-queries';
import { startServices } from '@warraq/mobile/services/start-services';

import { ok } from '../../support/caller';
import { createFakePhone } from '../../support/phone/fake-phone';
import type { Random } from '../../support/seeded-random';
import type { Seller } from '../../support/seller';
import type { World } from '../../support/world';

const pricesOf = (products: Product[] = []) =>
  Object.fromEntries(products.map(({ id, price }) => [id, price]));
const byId = (orders: Order[] = []) => Object.fromEntries(orders.map((order) => [order.id, order]));

async function everyOrderIn(seller: Seller, segment: string, cursor?: string): Promise<Order[]> {
  const { items, nextCursor } = await ok(
    seller.api.get('/orders', { params: { segment, cursor } }),
  );
  return nextCursor ? [...items, ...(await everyOrderIn(seller, segment, nextCursor))] : items;
}

/** A shop with the app's real services running on a phone. */
export async function openCounter(world: World) {
  const seller = await world.openShop();
  const product = await seller.addProduct();
  const phone = await createFakePhone(world.url);
  const services = await startServices(phone.device, phone.settings);
  const { edits } = services;
  await services.begin({ token: seller.token, shop: seller.shop });
  const typedPrices = pricesOf([product]);

  return {
    seller,
    productId: product.id,
    typedPrices,

    editMenu(random: Random) {
      const price = 250 * (1 + random.below(100));
      if (random.chance(0.3)) {
        typedPrices[
          edits.queueNewProduct({ name: 'Pen', kind: 'other', sectionId: product.sectionId, price })
        ] = price;
        return;
      }
      const id = random.pick(Object.keys(typedPrices));
      edits.queueProductChanges(id, { price });
      typedPrices[id] = price;
    },

    onPhone: () => ({
      queuedEdits: services.queue.getState().entries.length,
      newOrderIds: services.alerts.getState().newOrderIds,
      unfinishedOrders: byId(
        cached(services, ({ orders }) => orders.query)?.items.filter(
          (order) => segmentOf[order.status] !== 'done',
        ),
      ),
      prices: pricesOf(cached(services, productsQuery)?.items),
    }),

    onServer: async () => ({
      queuedEdits: 0,
      newOrderIds: (await ok(seller.api.get('/sync'))).newOrderIds,
      unfinishedOrders: byId([
        ...(await everyOrderIn(seller, 'new')),
        ...(await everyOrderIn(seller, 'active')),
      ]),
      prices: pricesOf((await ok(seller.api.get('/products'))).items),
    }),

    async close() {
      services.stop();
      await phone.network.close();
    },
  };
}
