import { limits } from '@warraq/domain/limits';
import type { CacheRules } from '@warraq/mobile/services/cache/query-client';
import { describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { runServices } from '../../support/run-services';
import type { RunningApp } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';

const { url, pendingShop } = await serverForThisFile();

async function shopWithProducts(count: number, description = 'شرح وأسئلة وزارية. '.repeat(8)) {
  const seller = await pendingShop();
  const rows = Array.from(
    { length: count },
    (_, index) => `ملزمة الفيزياء للسادس العلمي ${index},ملازم,5000,${description}`,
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

test('a menu with the longest descriptions opens offline', async () => {
  const { app } = await shopWithProducts(1_000, 'ش'.repeat(limits.descriptionLength));
  app.setAirplaneMode(true);

  await app.restart();

  expect(app.products()).toHaveLength(1_000);
});

test('a menu is not downloaded again for an edit', async () => {
  const shop = await shopWithProducts(2);
  const { requests } = shop.app.network;
  requests.length = 0;

  await editOnTwoPhones(shop);

  expect(requests).not.toContain('GET /products');
});

describe('the saved cache', () => {
  function load(app: RunningApp, name: string, saved: CacheRules['saved'], data: object) {
    return app.services.queryClient.fetchQuery({
      queryKey: [name],
      queryFn: () => data,
      meta: { saved },
    });
  }

  async function afterRestart(app: RunningApp, name: string) {
    await app.restart();
    return app.services.queryClient.getQueryData([name]);
  }

  test('leaves out a query that does not ask to be saved', async () => {
    const app = await runServices(url, await pendingShop());
    await load(app, 'quote', undefined, { fee: 3_000 });

    expect(await afterRestart(app, 'quote')).toBeUndefined();
  });

  test('keeps a query through a run in which no screen uses it', async () => {
    const app = await runServices(url, await pendingShop());
    await load(app, 'balance', 'whole', { balance: 500 });
    await app.restart();
    await app.settled();

    expect(await afterRestart(app, 'balance')).toEqual({ balance: 500 });
  });

  test('keeps the first three pages of a list', async () => {
    const app = await runServices(url, await pendingShop());
    const pages = [1, 2, 3, 4, 5];
    await load(app, 'list', 'firstPages', { pages, pageParams: pages });

    expect(await afterRestart(app, 'list')).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
  });

  test('does not write a list again after a restart', async () => {
    const app = await runServices(url, await pendingShop());
    await load(app, 'list', 'firstPages', { pages: ['a'.repeat(50_000)], pageParams: [1] });

    await app.restart(() => (app.disk.bytesWritten = 0));
    await app.settled();

    expect(app.disk.bytesWritten).toBeLessThan(50_000);
  });

  test('keeps fewer pages when Android could not read them back', async () => {
    const app = await runServices(url, await pendingShop());
    const pages = Array(3).fill('م'.repeat(500_000));
    await load(app, 'list', 'firstPages', { pages, pageParams: [1, 2, 3] });

    expect(await afterRestart(app, 'list')).toMatchObject({ pageParams: [1] });
  });

  test('keeps a hundred recent queries', async () => {
    const app = await runServices(url, await pendingShop());
    for (let day = 1; day <= 101; day += 1) await load(app, `day ${day}`, 'recent', { day });

    await app.restart();

    expect([...app.disk.rows.keys()].filter((key) => key.includes('day '))).toHaveLength(100);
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
    const firstId = app.products()[0].id;

    await app.restart(() => app.disk.rows.set(`cache/["products"]${firstId}`, ''));
    expect(app.products()).toEqual([]);
    await app.settled();

    expect(app.products()).toHaveLength(250);
  });
});

describe('the saved queue', () => {
  test('holds more than Android can read in one row', async () => {
    const app = await runServices(url, await pendingShop());
    const newIds = () => Array.from({ length: 10_000 }, () => app.device.newId());
    app.setAirplaneMode(true);
    for (let tap = 0; tap < 6; tap += 1)
      app.edits.queueBulkProductChanges({ ids: newIds(), hidden: true });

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
