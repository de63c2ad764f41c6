import { randomUUID } from 'node:crypto';

import { purgeTakenEdits } from '@warraq/server/edits/purge-taken-edits';
import { addDays } from 'date-fns/addDays';
import { describe, expect, test } from 'vitest';

import { serverForThisFile } from '../support/server-per-file';
import { storedProducts } from '../support/stored';

const { pendingShop, context } = await serverForThisFile();

async function shopWithProduct() {
  const seller = await pendingShop();
  const { id } = await seller.addProduct({ price: 500 });
  return {
    setPrice: (price: number, headers = {}) =>
      seller.api.patch(`/products/${id}`, { price }, { headers }),
    price: async () => (await storedProducts(seller))[0].price,
  };
}

describe('an edit with an id', () => {
  const anId = () => ({ 'x-edit-id': randomUUID() });

  test('is answered again without undoing a later change', async () => {
    const { setPrice, price } = await shopWithProduct();
    const edit = anId();
    await setPrice(1_000, edit);
    await setPrice(2_000);

    expect((await setPrice(1_000, edit)).status).toBe(204);
    expect(await price()).toBe(2_000);
  });

  test('can be mended and sent again after a refusal', async () => {
    const { setPrice, price } = await shopWithProduct();
    const edit = anId();
    await setPrice(1, edit);

    await setPrice(1_000, edit);

    expect(await price()).toBe(1_000);
  });

  test("is not mistaken for another shop's edit with that id", async () => {
    const [mine, theirs] = [await shopWithProduct(), await shopWithProduct()];
    const edit = anId();
    await theirs.setPrice(2_000, edit);

    await mine.setPrice(1_000, edit);

    expect(await mine.price()).toBe(1_000);
  });

  test('that is no UUID is refused', async () => {
    const { setPrice } = await shopWithProduct();

    expect((await setPrice(1_000, { 'x-edit-id': 'seven' })).status).toBe(422);
  });

  test.each([
    ['still known', 29, 204],
    ['forgotten', 31, 200],
  ])('is %s after %i days', async (_state, days, status) => {
    const { setPrice } = await shopWithProduct();
    const edit = anId();
    await setPrice(1_000, edit);

    await purgeTakenEdits({ ...context, now: () => addDays(context.now(), days) });

    expect((await setPrice(1_000, edit)).status).toBe(status);
  });
});

describe('an edit with a number', () => {
  const numbered = (number: number) => ({ 'x-edit-number': number });

  test("lower than the session's highest gets 412 with that highest, and changes nothing", async () => {
    const { setPrice, price } = await shopWithProduct();
    await setPrice(2_000, numbered(8));

    expect(await setPrice(1_000, numbered(7))).toMatchObject({
      status: 412,
      data: { code: 'edit_overtaken', current: 8 },
    });
    expect(await price()).toBe(2_000);
  });

  test("equal to the session's highest is carried out", async () => {
    const { setPrice, price } = await shopWithProduct();
    await setPrice(2_000, numbered(8));

    await setPrice(1_000, numbered(8));

    expect(await price()).toBe(1_000);
  });
});
