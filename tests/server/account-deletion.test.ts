import { readdir } from 'node:fs/promises';

import { drawCover } from '@warraq/dev-server/samples/covers';
import { addDays } from 'date-fns';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { waitForBlockedQueries } from '../support/blocked-queries';
import { ok } from '../support/caller';
import { bookDriver, companyOf, outsideOrder, quoteFor } from '../support/deliveries';
import { orderPrintJob, upload } from '../support/sample-files';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';
import { pay } from '../support/takings';
import { newPhone, PASSCODE } from '../support/world';

const { openShop, pendingShop, signUp, anyone, customer, requestCode, setClock, db, filesFolder } =
  await serverForThisFile();
const company = companyOf(anyone);
beforeEach(() => company.behave({ mode: 'manual' }));

const deleteAccount = (seller: Seller, passcode = PASSCODE) =>
  seller.api.delete('/account', { data: { passcode } });
const customersOrder = (id: string) => customer.get(`/customer/orders/${id}`);

async function everyRowAsText() {
  const tables = await db.introspection.getTables();
  const results = await Promise.all(
    tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(db)),
  );
  return JSON.stringify(results.map(({ rows }) => rows)).toLowerCase();
}

async function storedFiles() {
  const entries = await readdir(filesFolder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

describe('refusals', () => {
  test('a wrong passcode is an error on its field', async () => {
    expect(await deleteAccount(await pendingShop(), 'not-this')).toMatchObject({
      status: 422,
      data: { fields: { passcode: 'passcode_wrong' } },
    });
  });

  test('an active driver delivery is named as being in the way', async () => {
    const seller = await openShop();
    const { id } = await bookDriver(seller);

    expect(await deleteAccount(seller)).toMatchObject({
      status: 409,
      data: { code: 'delivery_active', current: { id, status: 'requested' } },
    });
  });

  test("the seller's own delivery is named as being in the way", async () => {
    const seller = await openShop();
    const { id } = await seller.orderIn('out_for_delivery');

    expect(await deleteAccount(seller)).toMatchObject({
      status: 409,
      data: { code: 'own_delivery_active', current: { id } },
    });
  });
});

test('a passcode reset during a deletion waits for it', async () => {
  const seller = await pendingShop();
  const { phone, shop } = seller;
  const code = await requestCode(phone, 'reset');
  const blocker = await db.startTransaction().execute();
  await blocker
    .selectFrom('accounts')
    .selectAll()
    .where('shopId', '=', shop.id)
    .forUpdate()
    .execute();
  const deletion = deleteAccount(seller);
  await waitForBlockedQueries(db, 1);
  const reset = anyone.post('/auth/reset', { phone, code, passcode: 'brand-new' });
  await waitForBlockedQueries(db, 2);

  await blocker.commit().execute();

  expect([(await deletion).status, (await reset).status]).toEqual([204, 422]);
});

describe('afterwards', () => {
  test('the session has ended', async () => {
    const seller = await pendingShop();

    await deleteAccount(seller);

    expect((await seller.api.get('/shop')).status).toBe(401);
  });

  test('customers no longer find the shop', async () => {
    const seller = await openShop();

    await deleteAccount(seller);

    expect((await customer.get(`/customer/shops/${seller.shop.id}`)).status).toBe(404);
  });

  test('the phone can sign up again', async () => {
    const seller = await pendingShop();

    await deleteAccount(seller);

    expect((await signUp({}, seller.phone)).shop.id).not.toBe(seller.shop.id);
  });

  test('a new order is rejected, with its event', async () => {
    const seller = await openShop();
    const { id } = await seller.placeOrder();

    await deleteAccount(seller);

    expect(await ok(customersOrder(id))).toMatchObject({
      rejectReason: 'closing_soon',
      statusEvents: [{ status: 'new' }, { status: 'rejected' }],
    });
  });

  test('an unfinished order is cancelled, with its event', async () => {
    const seller = await openShop();
    const { id } = await seller.orderIn('accepted');

    await deleteAccount(seller);

    expect(await seller.statusHistory(id)).toEqual(['new', 'accepted', 'cancelled']);
  });

  test("no table holds the owner's or a customer's name, phone, address, pin or note", async () => {
    const place = { addressText: 'Secret street', lat: 33.123456, lng: 44.456789 };
    const person = { ...place, customerName: 'Secret customer', customerPhone: newPhone() };
    const seller = await openShop({ ...place, name: 'Secret shop' });
    await seller.updateShop({ prepNote: 'Secret note' });
    await orderPrintJob(customer, seller, { name: 'Secret thesis.pdf' });
    const order = await seller.placeOrder(person);
    await seller.api.post(`/orders/${order.id}/transition`, {
      to: 'rejected',
      reason: 'other',
      note: 'Secret reason',
    });
    const accepted = await seller.orderIn('accepted', { customerNote: 'Secret wish' });
    await ok(
      seller.api.put(`/orders/${accepted.id}/cancel-request`, {
        reason: 'other',
        note: 'Secret problem',
      }),
    );
    await quoteFor(seller, { ...outsideOrder, ...person });
    const delivery = await bookDriver(seller, { ...outsideOrder, ...person, note: 'Secret gate' });
    await company.report(delivery, 'failed', { driverName: 'Secret driver', reason: 'Secret dog' });
    await ok(pay(seller, { amount: 5_000, note: 'Secret receipt' }));
    await requestCode(seller.phone, 'reset');

    await ok(deleteAccount(seller));

    const rows = await everyRowAsText();
    expect(
      ['secret', seller.phone, person.customerPhone, ':33.123456', ':44.456789'].filter((trace) =>
        rows.includes(trace),
      ),
    ).toEqual([]);
  });

  test("the shop's photos and its customers' print files are gone", async () => {
    const filesBefore = await storedFiles();
    const seller = await openShop();
    const photo = await ok(
      upload(seller.api, '/images', await drawCover({ item: 'pens', colour: 'blue' })),
    );
    await seller.addProduct({ imageUrl: photo.url });
    await orderPrintJob(customer, seller);

    await ok(deleteAccount(seller));

    expect(await storedFiles()).toEqual(filesBefore);
  });

  test.each([
    [89, 200],
    [91, 404],
  ])('on day %i the anonymised order answers %i', async (day, status) => {
    const seller = await openShop();
    const { id } = await seller.orderIn('delivered');
    await deleteAccount(seller);

    await setClock(addDays(new Date(), day));

    expect((await customersOrder(id)).status).toBe(status);
  });
});
