import { expect, test } from 'vitest';

import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';

const { url, openShop } = await serverForThisFile();

async function twoTickedOrders() {
  const seller = await openShop();
  const [first, second] = [await seller.orderIn('ready'), await seller.orderIn('ready')];
  const app = await runServices(url, seller);
  app.services.ticks.setState({ [first.id]: { 0: 1 }, [second.id]: { 0: 1 } });
  const tickedIds = () => Object.keys(app.services.ticks.getState());
  return { app, tickedIds, second, deliverFirst: () => seller.takeTo(first, 'delivered') };
}

test('an order’s ticks go when it ends', async () => {
  const { tickedIds, second, deliverFirst } = await twoTickedOrders();

  await deliverFirst();

  await expect.poll(tickedIds).toEqual([second.id]);
});

test('the ticks of an order that ended while the app was closed go too', async () => {
  const { app, tickedIds, second, deliverFirst } = await twoTickedOrders();

  await app.restart(deliverFirst);

  await expect.poll(tickedIds).toEqual([second.id]);
});
