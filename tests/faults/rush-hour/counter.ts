import { QueryObserver } from '@tanstack/react-query';
import type { Product } from '@warraq/domain/menu';
import type { ProductPieces } from '@warraq/mobile/services/cache/product-pieces';
import { queryKeys } from '@warraq/mobile/services/query-keys';
import { startServices } from '@warraq/mobile/services/start-services';

import { ok } from '../../support/caller';
import { createFakePhone } from '../../support/phone/fake-phone';
import type { Random } from '../../support/seeded-random';
import type { World } from '../../support/world';

const ACTIVE_ORDERS = '/orders?segment=active';

const pricesOf = (products: Product[] = []) =>
  Object.fromEntries(products.map(({ id, price }) => [id, price]));

/** A shop with the app's real services running on a phone, its Active list open. */
export async function openCounter(world: World) {
  const seller = await world.openShop();
  const product = await seller.addProduct();
  const phone = await createFakePhone(world.url);
  const services = await startServices(phone.device, phone.settings);
  const { edits, http, queryClient } = services;
  await services.begin({ token: seller.token, shop: seller.shop });
  const activeList = new QueryObserver(queryClient, {
    queryKey: queryKeys.orderSearch('active'),
    queryFn: () => ok(http.get(ACTIVE_ORDERS)),
  });
  activeList.subscribe(() => {});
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
      activeOrders: activeList.getCurrentResult().data,
      prices: pricesOf(queryClient.getQueryData<ProductPieces>(queryKeys.products)?.pieces.flat()),
    }),

    onServer: async () => ({
      queuedEdits: 0,
      newOrderIds: (await ok(seller.api.get('/sync'))).newOrderIds,
      activeOrders: await ok(seller.api.get(ACTIVE_ORDERS)),
      prices: pricesOf((await ok(seller.api.get('/products'))).items),
    }),

    async close() {
      services.stop();
      await phone.network.close();
    },
  };
}
