import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { ok } from '../../support/caller';
import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';
import { takeOverTimers, withoutLiveLink } from './controlled-sync';

const { url, openShop } = await serverForThisFile();

test('a live message brings a change with no wait for the poll', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);

  await seller.updateShop({ name: 'Euphrates Books' });

  await expect.poll(app.shop).toMatchObject({ name: 'Euphrates Books' });
});

test('a change refetches nothing that it does not name', async () => {
  const seller = await openShop();
  const app = await withoutLiveLink(url, seller);
  const reply = await ok(seller.api.get('/sync'));
  app.network.answer('GET /sync', 200, { ...reply, changes: [{ kind: 'sections' }] });

  await app.syncAfter(app.services.syncNow);

  expect(app.network.requests).toEqual([expect.stringContaining('GET /sync'), 'GET /sections']);
});

test('any query is fetched again after a change that its meta names', async () => {
  const seller = await openShop();
  const { services } = await runServices(url, seller);
  const observer = new QueryObserver(services.queryClient, {
    queryKey: ['section count'],
    queryFn: async () => (await services.http.get('/sections')).data.items.length,
    meta: { changedBy: ['sections'] },
  });
  observer.subscribe(() => {});
  await expect.poll(() => observer.getCurrentResult().data).toBe(0);

  await seller.addSection();

  await expect.poll(() => observer.getCurrentResult().data).toBe(1);
});

test('two phones that add products list them in one order', async () => {
  const seller = await openShop();
  const product = { sectionId: (await seller.addSection()).id, price: 500, kind: 'other' } as const;
  const [a, b] = [await runServices(url, seller), await runServices(url, seller)];
  b.setAirplaneMode(true);
  b.edits.queueNewProduct({ ...product, name: 'Ruler' });
  a.edits.queueNewProduct({ ...product, name: 'Tape' });
  a.edits.queueNewProduct({ ...product, name: 'Pen' });

  b.setAirplaneMode(false);

  const names = () =>
    [a, b].map((app) =>
      app
        .products()
        .map(({ name }) => name)
        .join(),
    );
  await expect.poll(names).toEqual(['Pen,Ruler,Tape', 'Pen,Ruler,Tape']);
});

test('without the live link, the next poll brings the order within 30 seconds', async () => {
  const seller = await openShop();
  const app = await runServices(url);
  app.network.setLiveLinkDown(true);
  takeOverTimers();
  await app.signIn(seller);
  await seller.placeOrder();
  expect(app.sound.ringing).toBe(false);

  vi.advanceTimersByTime(30_000);
  vi.useRealTimers();

  await expect.poll(() => app.sound.ringing).toBe(true);
});

describe('an idle phone', () => {
  /** When each poll of an hour is made, on a clock that the test moves. */
  async function pollTimesInAnHour() {
    const seller = await openShop();
    const app = await withoutLiveLink(url, seller);
    const idle = { ...(await ok(seller.api.get('/sync'))), changes: [] };
    const times: number[] = [];
    vi.spyOn(app.services.http, 'get').mockImplementation(async () => {
      times.push(Date.now());
      return { data: idle };
    });
    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout', 'Date'],
      shouldClearNativeTimers: true,
    });
    onTestFinished(() => void vi.useRealTimers());
    app.services.syncNow();
    await vi.advanceTimersByTimeAsync(60 * 60_000);
    return times;
  }

  test('polls about every half minute', async () => {
    const { length } = await pollTimesInAnHour();

    expect(length).toBeGreaterThanOrEqual(120);
    expect(length).toBeLessThanOrEqual(150);
  });

  test('varies the time between polls, so that phones fall out of step', async () => {
    const times = await pollTimesInAnHour();

    const gaps = times.slice(1).map((time, index) => time - times[index]);
    expect(Math.max(...gaps) - Math.min(...gaps)).toBeGreaterThan(3_000);
  });

  /** A phone that has just synced, with ten orders waiting. */
  async function beforeAPoll() {
    const seller = await openShop();
    for (let placed = 0; placed < 10; placed += 1) await seller.placeOrder();
    const app = await withoutLiveLink(url, seller);
    takeOverTimers();
    await app.syncAfter(app.services.syncNow);
    return { app, poll: () => app.syncAfter(() => vi.advanceTimersByTime(30_000)) };
  }

  test('spends under 100 KB on the polls of an hour, though orders wait', async () => {
    const { app, poll } = await beforeAPoll();
    const bytesBefore = app.network.bytes();

    await poll();

    expect((app.network.bytes() - bytesBefore) * 150).toBeLessThan(100_000);
  });

  test('keeps ringing through a poll that finds no change', async () => {
    const { app, poll } = await beforeAPoll();

    await poll();

    expect(app.sound.ringing).toBe(true);
  });

  test('asks for the whole answer when anything but the clock prompts it', async () => {
    const app = await withoutLiveLink(url, await openShop());

    await app.syncAfter(app.services.syncNow);

    expect(app.network.requests).toEqual([expect.not.stringContaining('ifChanged')]);
  });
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
    app.disk.rows.delete('cache/["products"]');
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

  app.services.syncNow();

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
  app.services.syncNow();
  await expect.poll(app.services.connection.getState).toBe('offline');

  app.network.setDown(false);
  await expect.poll(app.services.connection.getState).toBe('online');
});
