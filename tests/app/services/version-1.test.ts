// Sellers' phones hold these rows. If a test fails, convert them on loading; never edit the copy.
import { describe, expect, test } from 'vitest';

import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';
import savedDisk from './disk-version-1.json';

const { url, openShop, customer } = await serverForThisFile();

describe.each([1, 2])('at launch %i, offline, the disk of version 1 still has', (launches) => {
  async function upgradedApp() {
    const app = await runServices(url);
    app.setAirplaneMode(true);
    await app.restart(() => {
      app.keychain.token = 'a-saved-token';
      for (const [key, row] of Object.entries(savedDisk))
        app.disk.rows.set(key, JSON.stringify(row));
    });
    if (launches === 2) await app.restart();
    return app;
  }

  test('its session', async () => {
    const { services } = await upgradedApp();

    expect(services.session.getState().account).toMatchObject({ token: 'a-saved-token' });
  });

  test('its preferences', async () => {
    const { services } = await upgradedApp();

    expect(services.preferences.getState().appearance).toBe('dark');
  });

  test('the shop with its waiting edits', async () => {
    expect((await upgradedApp()).shop()).toMatchObject({
      isOpen: false,
      prepNote: 'Ready in an hour',
      waitingPhoto: 'logo.jpg',
    });
  });

  test('the sections with their waiting edits', async () => {
    expect((await upgradedApp()).sections()).toMatchObject([
      { nameAr: 'Pens' },
      { nameAr: 'دفاتر' },
    ]);
  });

  test('the products with their waiting edits', async () => {
    expect((await upgradedApp()).products()).toMatchObject([
      { name: 'A4 notebook', price: 1_750, soldOut: true },
      { name: 'Blue pen', waitingPhoto: 'pen.jpg', soldOut: true },
    ]);
  });

  test('the orders in hand', async () => {
    expect((await upgradedApp()).orders()).toMatchObject([{ status: 'new', total: 4_500 }]);
  });
});

test('an order cancelled between the last run of version 1 and the next launch sounds', async () => {
  const seller = await openShop();
  const order = await seller.placeOrder();
  const app = await runServices(url, seller);

  await app.restart(async () => {
    app.disk.rows.set('alerts/heard', JSON.stringify(savedDisk['alerts/heard']));
    await customer.post(`/customer/orders/${order.id}/cancel`);
  });

  await expect.poll(() => app.sound.chimes).toBe(1);
});
