import type { Quote } from '@warraq/domain/delivery';
import { limits } from '@warraq/domain/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import {
  bookDriver,
  companyOf,
  confirm,
  orderWithDriver,
  outsideOrder,
  quoteFor,
} from '../../support/deliveries';
import type { Seller } from '../../support/seller';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, anyone, setClock } = await serverForThisFile();
const company = companyOf(anyone);

beforeEach(() => company.behave({ mode: 'manual', fee: 3_000 }));

async function listed(seller: Seller, path: string, params: object) {
  return (await ok(seller.api.get(path, { params }))).items;
}

describe('one outside order, quoted on two phones', () => {
  test('books one driver when both confirm at once', async () => {
    const seller = await openShop();
    const quotes = [await quoteFor(seller), await quoteFor(seller)];

    await Promise.all(quotes.map((quote) => confirm(seller, quote)));

    expect(await company.driversBookedBy(seller)).toHaveLength(1);
  });

  test.each([0, 12])('shows the first delivery to a Confirm %i minutes later', async (minutes) => {
    const seller = await openShop();
    const quote = await quoteFor(seller);
    const first = await bookDriver(seller);
    await setClock(addMinutes(new Date(), minutes));

    expect(await confirm(seller, quote)).toMatchObject({
      status: 409,
      data: { code: 'duplicate_delivery', current: first },
    });
  });

  test('books again from a quote that warned of the first', async () => {
    const seller = await openShop();
    await bookDriver(seller);

    expect((await confirm(seller, await quoteFor(seller))).status).toBe(200);
  });
});

describe('withdrawing a quote', () => {
  function withdraw(seller: Seller, { quoteId }: Quote) {
    return ok(seller.api.post('/deliveries/withdraw-quote', { quoteId }));
  }

  test('stops a Confirm that was held up on the way', async () => {
    const seller = await openShop();
    const quote = await quoteFor(seller);

    await withdraw(seller, quote);

    expect((await confirm(seller, quote)).status).toBe(404);
  });

  test('gives the delivery that it had already booked', async () => {
    const seller = await openShop();
    const quote = await quoteFor(seller);
    const delivery = await ok(confirm(seller, quote));

    expect(await withdraw(seller, quote)).toEqual({ delivery });
  });

  test("leaves another shop's quote alone", async () => {
    const seller = await openShop();
    const quote = await quoteFor(seller);

    await withdraw(await openShop(), quote);

    expect((await confirm(seller, quote)).status).toBe(200);
  });
});

describe('adding the fee to the cash', () => {
  test('books the cash that the quote gave', async () => {
    const seller = await openShop();

    const quote = await quoteFor(seller, { ...outsideOrder, addFee: true });
    await ok(confirm(seller, quote));

    expect(quote.cashToCollect).toBe(18_000);
    expect(await company.driversBookedBy(seller)).toMatchObject([{ cashToCollect: 18_000 }]);
  });

  test('cannot pass the limit for cash', async () => {
    const order = { ...outsideOrder, cashToCollect: limits.cash.max, addFee: true };

    const answer = await (await openShop()).api.post('/deliveries/quote', order);

    expect(answer.data.fields).toEqual({ cashToCollect: 'cash_out_of_range' });
  });
});

test("a shop's outside orders are numbered from 1, apart from its platform orders", async () => {
  const seller = await openShop();
  await bookDriver(await openShop());

  const deliveries = [
    await bookDriver(seller),
    (await orderWithDriver(seller)).delivery,
    await bookDriver(seller),
  ];

  expect(deliveries.map(({ outsideNumber }) => outsideNumber)).toEqual([1, null, 2]);
});

describe('search', () => {
  const abdullah = { ...outsideOrder, customerName: 'أحمد عبد الله', customerPhone: '07805554321' };

  test.each(['عبدالله', '٤٣٢١', '0780 555 4321', 'خارجي 2'])(
    'finds a delivery by %s',
    async (q) => {
      const seller = await openShop();
      await bookDriver(seller);
      const wanted = await bookDriver(seller, abdullah);

      expect(await listed(seller, '/deliveries', { q })).toEqual([wanted]);
    },
  );

  test('pages from the best match down', async () => {
    const seller = await openShop();
    const whole = await bookDriver(seller, { ...outsideOrder, customerName: 'Ali Saad' });
    const partial = await bookDriver(seller, { ...outsideOrder, customerName: 'Khalid' });

    const first = await ok(seller.api.get('/deliveries?q=ali&limit=1'));
    const rest = await listed(seller, '/deliveries', { q: 'ali', cursor: first.nextCursor });

    expect([...first.items, ...rest]).toEqual([whole, partial]);
  });
});

describe('the customers suggested for a phone', () => {
  const suggested = (seller: Seller, phone: string) =>
    listed(seller, '/deliveries/customers', { phone });

  test.each(['0770 000 01', '٠١٧٧', '+964770'])('are found by %s', async (typed) => {
    const seller = await openShop();
    await bookDriver(seller);
    await bookDriver(seller, { ...outsideOrder, customerPhone: '07805554321' });

    const { cashToCollect, ...customer } = outsideOrder;
    expect(await suggested(seller, typed)).toEqual([customer]);
  });

  test('come once each, with their latest address', async () => {
    const seller = await openShop();
    await bookDriver(seller);
    await bookDriver(seller, { ...outsideOrder, addressText: 'Zayouna' });

    expect(await suggested(seller, '0177')).toMatchObject([{ addressText: 'Zayouna' }]);
  });

  test('are never platform customers', async () => {
    const { seller, order } = await orderWithDriver(await openShop());

    expect(await suggested(seller, order.customerPhone)).toEqual([]);
  });

  test("are never another shop's", async () => {
    await bookDriver(await openShop());

    expect(await suggested(await openShop(), '0177')).toEqual([]);
  });
});
