import { queryKeys } from '@warraq/mobile/services/query-keys';
import { describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';
import savedDisk from './disk-version-1.json';

const { url, pendingShop } = await serverForThisFile();

async function shopWithProducts(count: number) {
  const seller = await pendingShop();
  const rows = Array.from(
    { length: count },
    (_, index) =>
      `ملزمة الفيزياء للسادس العلمي ${index},ملازم,5000,${'شرح وأسئلة وزارية. '.repeat(8)}`,
  );
  const form = new FormData();
  form.append(
    'file',
    new File([['name,section,price,description', ...rows].join('\n')], 'menu.csv'),
  );
  await ok(seller.api.post('/products/import?dryRun=false', form));
  return { seller, app: await runServices(url, seller) };
}

async function editOnTwoPhones({ seller, app }: Awaited<ReturnType<typeof shopWithProducts>>) {
  const [first, second] = app.products();
  await seller.api.delete(`/products/${first.id}`);
  app.edits.queueProductChanges(second.id, { soldOut: true });
  await app.settled();
  expect(app.products()[0]).toMatchObject({ id: second.id, soldOut: true });
}

describe('a menu of 5,000 products', () => {
  test("opens offline within Android's storage limits", async () => {
    const { app } = await shopWithProducts(5_000);
    app.setAirplaneMode(true);

    await app.restart();

    expect(app.products()).toHaveLength(5_000);
  });

  test('is not written again for an edit', async () => {
    const shop = await shopWithProducts(5_000);
    const { disk } = shop.app;
    const wholeMenu = disk.bytesWritten;

    await editOnTwoPhones(shop);

    expect(disk.bytesWritten - wholeMenu).toBeLessThan(wholeMenu / 20);
  });
});

test('a menu is not downloaded again for an edit', async () => {
  const shop = await shopWithProducts(2);
  const { requests } = shop.app.network;
  requests.length = 0;

  await editOnTwoPhones(shop);

  expect(requests).not.toContain('GET /products');
});

describe('the saved cache', () => {
  test('keeps the first three pages of a list', async () => {
    const app = await runServices(url, await pendingShop());
    const pages = [1, 2, 3, 4, 5];
    app.services.queryClient.setQueryData(queryKeys.deliveryList, { pages, pageParams: pages });

    await app.restart();

    expect(app.cached(queryKeys.deliveryList)).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
  });

  test('does not write a list again after a restart', async () => {
    const app = await runServices(url, await pendingShop());
    const pages = ['a'.repeat(50_000)];
    app.services.queryClient.setQueryData(queryKeys.deliveryList, { pages, pageParams: [1] });
    await app.restart(() => (app.disk.bytesWritten = 0));

    await app.settled();

    expect(app.disk.bytesWritten).toBeLessThan(50_000);
  });

  test('keeps fewer pages when Android could not read them back', async () => {
    const app = await runServices(url, await pendingShop());
    const pages = Array(3).fill('م'.repeat(500_000));
    app.services.queryClient.setQueryData(queryKeys.deliveryList, { pages, pageParams: [1, 2, 3] });

    await app.restart();

    expect(app.cached(queryKeys.deliveryList)).toMatchObject({ pageParams: [1] });
  });

  test('keeps the latest hundred records', async () => {
    const app = await runServices(url, await pendingShop());
    for (let number = 1; number <= 101; number += 1) {
      app.services.queryClient.setQueryData(
        queryKeys.order(`${number}`),
        { number },
        { updatedAt: number },
      );
    }

    await app.restart();

    expect(app.cached(queryKeys.order('1'))).toBeUndefined();
    expect(app.cached(queryKeys.order('2'))).toEqual({ number: 2 });
  });

  test('is dropped when damaged, without touching the queue', async () => {
    const { app } = await shopWithProducts(1);
    app.setAirplaneMode(true);
    app.edits.queueShopChanges({ name: 'Euphrates Books' });

    await app.restart(() => {
      for (const key of app.disk.rows.keys()) {
        if (key.startsWith('cache/')) app.disk.rows.set(key, '{"version":1,"ro');
      }
    });

    expect(app.products()).toEqual([]);
    expect(app.shop().name).toBe('Euphrates Books');
  });

  test('fetches the whole menu again when one piece of it is damaged', async () => {
    const { app } = await shopWithProducts(250);

    await app.restart(() => app.disk.rows.set('cache/products/1', ''));
    expect(app.products()).toEqual([]);
    await app.settled();

    expect(app.products()).toHaveLength(250);
  });
});

describe('the saved queue', () => {
  test('holds more than Android can read in one row', async () => {
    const app = await runServices(url, await pendingShop());
    const ids = Array.from({ length: 10_000 }, () => app.device.newId());
    app.setAirplaneMode(true);
    for (let tap = 0; tap < 6; tap += 1) app.edits.queueBulkProductChanges({ ids, hidden: true });

    await app.restart();

    expect(app.waiting()).toHaveLength(6);
  });

  test('reports an edit that cannot be read, and keeps the others', async () => {
    const app = await runServices(url, await pendingShop());
    app.setAirplaneMode(true);
    app.edits.queueNewSection({ nameAr: 'Pens' });
    app.edits.queueNewSection({ nameAr: 'Paper' });

    await app.restart(() => app.disk.rows.set('queue/1', ''));

    expect(app.services.disk.problem.getState()).toBe('edits_lost');
    expect(app.sections()).toMatchObject([{ nameAr: 'Paper' }]);
  });

  test('writes an edit that a full disk refused once there is room', async () => {
    const app = await runServices(url, await pendingShop());
    app.setAirplaneMode(true);
    app.disk.full = true;
    app.edits.queueNewSection({ nameAr: 'Pens' });
    await expect.poll(app.services.disk.problem.getState).toBe('write_failed');

    app.disk.full = false;
    app.edits.queueNewSection({ nameAr: 'Paper' });
    await app.restart();

    expect(app.sections()).toMatchObject([{ nameAr: 'Pens' }, { nameAr: 'Paper' }]);
  });
});

// Sellers' phones hold these rows. If this fails, convert them on loading; never edit the copy.
test('a session, cache and queue saved by version 1 still open', async () => {
  const app = await runServices(url);
  app.setAirplaneMode(true);

  await app.restart(() => {
    app.keychain.token = 'a-saved-token';
    for (const [key, row] of Object.entries(savedDisk)) app.disk.rows.set(key, JSON.stringify(row));
  });

  expect(app.services.preferences.getState().appearance).toBe('dark');
  expect(app.shop()).toMatchObject({
    isOpen: false,
    prepNote: 'Ready in an hour',
    waitingPhoto: 'logo.jpg',
  });
  expect(app.sections()).toMatchObject([{ nameAr: 'Pens' }, { nameAr: 'دفاتر' }]);
  expect(app.products()).toMatchObject([
    { name: 'A4 notebook', price: 1_750, soldOut: true },
    { name: 'Blue pen', waitingPhoto: 'pen.jpg', soldOut: true },
  ]);
  expect(app.cached(queryKeys.orderList('new'))).toMatchObject({
    pages: [{ items: [{ total: 4_500 }] }],
  });
});
