import { beforeEach, describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';
import { storedShop } from '../support/stored';

const { pendingShop, customer, backOffice, setClock } = await serverForThisFile();
// A Saturday.
beforeEach(() => setClock('2027-01-09T12:00+03:00'));

async function approvedShop() {
  const seller = await pendingShop();
  await seller.review('approved');
  return seller;
}

const shopFront = (seller: Seller) => ok(customer.get(`/customer/shops/${seller.shop.id}`));

async function listedShopIds(limit = 100) {
  const ids = [];
  let cursor = null;
  do {
    const page = await ok(customer.get('/customer/shops', { params: { cursor, limit } }));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe('editing', () => {
  const friday = { weekday: 5, closed: true, opensAt: '09:00', closesAt: '21:00' };

  test("two phones' changes to different fields both survive", async () => {
    const seller = await pendingShop();

    await Promise.all([
      seller.updateShop({ name: 'Euphrates' }),
      seller.updateShop({ prepNote: 'One hour' }),
    ]);

    expect(await storedShop(seller)).toMatchObject({
      name: 'Euphrates',
      prepNote: 'One hour',
    });
  });

  test('only the days sent change', async () => {
    const seller = await pendingShop();

    const { hours } = await seller.updateShop({ hours: [friday] });

    expect(hours).toEqual(seller.shop.hours.with(5, friday));
  });

  test('a note can be emptied', async () => {
    const seller = await pendingShop();
    await seller.updateShop({ prepNote: 'One hour' });

    expect((await seller.updateShop({ prepNote: '' })).prepNote).toBe('');
  });

  test('a seller cannot approve the shop', async () => {
    const seller = await pendingShop();

    expect((await seller.api.put('/shop', { status: 'approved' })).data.status).toBe('pending');
  });

  test.each([
    [
      'equal opening and closing times',
      { hours: [{ ...friday, closesAt: '09:00' }] },
      { 'hours[0].closesAt': 'hours_equal' },
    ],
    ['a long note', { prepNote: 'x'.repeat(201) }, { prepNote: 'note_too_long' }],
    ['half a pin', { lng: 60 }, { lat: 'pin_required' }],
    ['a free page', { printPriceBW: 0 }, { printPriceBW: 'page_price_out_of_range' }],
    ['a pause until 30 February', { pausedUntil: '2027-02-30T10:00Z' }, { pausedUntil: 'invalid' }],
  ])('a change with %s is refused on its field', async (_what, changes, fields) => {
    const seller = await pendingShop();

    expect((await seller.api.put('/shop', changes)).data.fields).toEqual(fields);
  });
});

describe('what customers see', () => {
  test('a pending shop does not exist for them', async () => {
    const { shop } = await pendingShop();

    expect((await customer.get(`/customer/shops/${shop.id}`)).status).toBe(404);
  });

  test('approval lists the shop', async () => {
    const { shop } = await approvedShop();

    expect(await listedShopIds()).toContain(shop.id);
  });

  test('a paused shop is not listed', async () => {
    const seller = await approvedShop();

    await seller.updateShop({ isOpen: false });

    expect(await listedShopIds()).not.toContain(seller.shop.id);
  });

  test('a shop outside its hours is not listed', async () => {
    const { shop } = await approvedShop();

    await setClock('2027-01-09T21:00+03:00');

    expect(await listedShopIds()).not.toContain(shop.id);
  });

  test('a shop whose Saturday runs past midnight is listed early on Sunday', async () => {
    const seller = await approvedShop();
    await seller.updateShop({ hours: [{ weekday: 6, opensAt: '18:00', closesAt: '02:00' }] });

    await setClock('2027-01-10T01:59+03:00');

    expect(await listedShopIds()).toContain(seller.shop.id);
  });

  test('a closed shop that lengthens its hours is listed at once', async () => {
    const seller = await approvedShop();
    await setClock('2027-01-09T22:00+03:00');

    await seller.updateShop({ hours: [{ weekday: 6, opensAt: '09:00', closesAt: '23:00' }] });

    expect(await listedShopIds()).toContain(seller.shop.id);
  });

  test('small pages list the same shops as one large page', async () => {
    await Promise.all([approvedShop(), approvedShop(), approvedShop()]);

    expect(await listedShopIds(2)).toEqual(await listedShopIds(100));
  });

  test('they get the preparation note and the print prices', async () => {
    const seller = await approvedShop();
    const offer = {
      prepNote: 'Ready in an hour',
      printingEnabled: true,
      printPriceBW: 75,
      printPriceColor: 300,
      bindingPrice: 500,
    };

    await seller.updateShop(offer);

    expect(await shopFront(seller)).toMatchObject(offer);
  });

  test('a closed shop says when it opens', async () => {
    const seller = await approvedShop();

    await setClock('2027-01-09T22:00+03:00');

    expect(await shopFront(seller)).toMatchObject({
      acceptingOrders: false,
      nextOpensAt: '2027-01-10T06:00:00.000Z',
    });
  });
});

describe('a timed pause', () => {
  const halfPastTwelve = '2027-01-09T09:30:00.000Z';

  async function pausedShop() {
    const seller = await approvedShop();
    await seller.updateShop({ isOpen: false, pausedUntil: halfPastTwelve });
    return seller;
  }

  test('customers see when it ends', async () => {
    expect(await shopFront(await pausedShop())).toMatchObject({
      acceptingOrders: false,
      nextOpensAt: halfPastTwelve,
    });
  });

  test('the shop takes orders at its end with no word from the app', async () => {
    const seller = await pausedShop();

    await setClock(halfPastTwelve);

    expect(await seller.placeOrder()).toMatchObject({ status: 'new' });
  });

  test('the shop is listed again at its end', async () => {
    const seller = await approvedShop();
    await seller.updateShop({ pausedUntil: '2027-01-09T12:30+03:00' });

    await setClock('2027-01-09T12:30+03:00');

    expect(await listedShopIds()).toContain(seller.shop.id);
  });

  test('the switch reads as on after its end', async () => {
    const seller = await pausedShop();

    await setClock(halfPastTwelve);

    expect(await storedShop(seller)).toMatchObject({ isOpen: true, pausedUntil: null });
  });

  test('a later plain pause is not ended by it', async () => {
    const seller = await pausedShop();
    await setClock(halfPastTwelve);

    await seller.updateShop({ isOpen: false });

    expect(await shopFront(seller)).toMatchObject({ acceptingOrders: false, nextOpensAt: null });
  });

  test('editing something else leaves it running', async () => {
    const seller = await pausedShop();

    expect(await seller.updateShop({ name: 'Euphrates' })).toMatchObject({
      isOpen: false,
      pausedUntil: halfPastTwelve,
    });
  });
});

describe('review', () => {
  test('the back office lists shops by status', async () => {
    const rejected = await (await pendingShop()).review('rejected', 'Wrong pin');

    const { items } = await ok(backOffice.get('/admin/shops?status=rejected'));

    expect(new Set(items.map(({ status }) => status))).toEqual(new Set([rejected.status]));
  });

  test.each(['rejected', 'suspended'])('%s needs a reason', async (status) => {
    const { shop } = await pendingShop();

    const answer = await backOffice.post(`/admin/shops/${shop.id}/review`, { status });

    expect(answer.data.fields).toEqual({ reason: 'required' });
  });

  test('a rejected shop sees the reason', async () => {
    const seller = await pendingShop();

    await seller.review('rejected', 'Wrong pin');

    expect(await storedShop(seller)).toMatchObject({
      status: 'rejected',
      rejectReason: 'Wrong pin',
    });
  });

  test('a resubmitted shop is pending again', async () => {
    const seller = await pendingShop();
    await seller.review('rejected', 'Wrong pin');

    expect(await ok(seller.api.post('/shop/resubmit'))).toMatchObject({
      status: 'pending',
      rejectReason: null,
    });
  });

  test('a suspended shop cannot resubmit', async () => {
    const seller = await approvedShop();
    await seller.review('suspended', 'Unpaid fees');

    expect((await seller.api.post('/shop/resubmit')).status).toBe(409);
  });

  test('a repeated approval makes one notification', async () => {
    const seller = await approvedShop();

    await seller.review('approved');

    expect(await seller.notifications()).toMatchObject([{ kind: 'approval' }]);
  });
});
