import { expect, onTestFinished, test, vi } from 'vitest';

import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';

const { url, openShop } = await serverForThisFile();

test('a live message brings a change with no wait for the poll', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);

  await seller.updateShop({ name: 'Euphrates Books' });

  await expect.poll(app.shop).toMatchObject({ name: 'Euphrates Books' });
});

test('a change refetches nothing that it does not name', async () => {
  const app = await runServices(url);
  app.network.setLiveLinkDown(true);
  await app.signIn(await openShop());
  app.network.requests.length = 0;
  app.network.answer('GET /sync', 200, { newOrderIds: [], changes: [{ kind: 'sections' }] });

  await app.syncAfter(app.services.catchUp);

  expect(app.network.requests).toEqual([expect.stringContaining('GET /sync'), 'GET /sections']);
});

test('without the live link, the next poll brings the order within 30 seconds', async () => {
  const seller = await openShop();
  const app = await runServices(url);
  app.network.setLiveLinkDown(true);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
  await app.signIn(seller);
  await seller.placeOrder();
  expect(app.sound.ringing).toBe(false);

  vi.advanceTimersByTime(30_000);
  vi.useRealTimers();

  await expect.poll(() => app.sound.ringing).toBe(true);
});

test('an idle hour of polls uses under 200 KB', async () => {
  const seller = await openShop();
  const app = await runServices(url);
  app.network.setLiveLinkDown(true);
  await app.signIn(seller);
  const { cursor } = (await seller.api.get('/sync')).data;
  const bytesBefore = app.network.bytes();

  await app.services.http.get('/sync', { params: { since: cursor } });

  expect((app.network.bytes() - bytesBefore) * 120).toBeLessThan(200_000);
});

test('a slow older reply never overwrites a newer change', async () => {
  const seller = await openShop();
  const product = await seller.addProduct();
  const app = await runServices(url, seller);
  const older = app.network.holdReply('GET /products/changes');
  await seller.api.patch(`/products/${product.id}`, { price: 2_000 });
  await older.reached;
  await seller.api.patch(`/products/${product.id}`, { price: 3_000 });
  await seller.updateShop({ name: 'Heard' });
  await expect.poll(app.shop).toMatchObject({ name: 'Heard' });

  older.release();

  await expect.poll(app.products).toMatchObject([{ price: 3_000 }]);
});

test('a slow menu does not hold up the other refetches', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);
  app.network.holdReply(/^GET \/products$/);

  await app.restart(async () => {
    app.disk.rows.delete('cache/products');
    await seller.updateShop({ name: 'Euphrates Books' });
    app.network.setLiveLinkDown(true);
  });

  await expect.poll(app.shop).toMatchObject({ name: 'Euphrates Books' });
});

test('a refetch that failed is made again at the next sync', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);
  const failure = app.network.answer('GET /sections', 429);
  await seller.addSection();
  await failure.reached;
  await app.settled();

  app.services.catchUp();

  await expect.poll(app.sections).toHaveLength(1);
});

test('a menu whose cursor has expired is fetched whole', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);
  app.network.answer('GET /products/changes', 409, { code: 'cursor_expired' });
  app.network.requests.length = 0;

  await seller.addProduct();

  await expect.poll(app.products).toHaveLength(1);
  expect(app.network.requests).toContain('GET /products');
});

test('Wi-Fi without internet is offline until the server answers again', async () => {
  const app = await runServices(url, await openShop());

  app.network.setDown(true);
  app.services.catchUp();
  await expect.poll(app.services.connection.getState).toBe('offline');

  app.network.setDown(false);
  await expect.poll(app.services.connection.getState).toBe('online');
});
