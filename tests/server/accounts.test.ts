import { addDays, addMinutes } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';

import { caller, ok } from '../support/caller';
import { serverForThisFile } from '../support/server-per-file';
import { newPhone, PASSCODE, shopDetails } from '../support/world';

const { url, anyone, pendingShop, requestCode, setClock, db } = await serverForThisFile();
const start = new Date('2027-01-09T09:00Z');
beforeEach(() => setClock(start));

const signIn = (phone: string, passcode = PASSCODE) =>
  anyone.post('/auth/login', { phone, passcode });

async function signUp(phone: string, details = {}) {
  return anyone.post('/auth/verify', {
    phone,
    code: await requestCode(phone),
    passcode: PASSCODE,
    shop: shopDetails,
    ...details,
  });
}

async function reset(phone: string, passcode: string) {
  return anyone.post('/auth/reset', { phone, code: await requestCode(phone, 'reset'), passcode });
}

function guessWrong(phone: string, times: number) {
  return Promise.all(Array.from({ length: times }, () => signIn(phone, 'not-this')));
}

describe('signing up', () => {
  test('a new shop is pending, switched on, and has the sign-in phone', async () => {
    const phone = newPhone();

    const { shop } = await ok(signUp(phone));

    expect(shop).toMatchObject({ ...shopDetails, status: 'pending', isOpen: true, phone });
  });

  test('a new shop opens from 09:00 to 21:00 every day', async () => {
    const { shop } = await ok(signUp(newPhone()));

    expect(shop.hours).toMatchObject(
      Array(7).fill({ closed: false, opensAt: '09:00', closesAt: '21:00' }),
    );
  });

  test('a phone has one account', async () => {
    const { phone } = await pendingShop();

    expect((await signUp(phone)).data.fields).toEqual({ phone: 'phone_taken' });
  });

  test.each(['12345', '1234567890123'])(
    'the passcode %s has the wrong length',
    async (passcode) => {
      expect((await signUp(newPhone(), { passcode })).data.fields).toEqual({
        passcode: 'passcode_length',
      });
    },
  );

  test('a pin outside Iraq is refused', async () => {
    const answer = await signUp(newPhone(), { shop: { ...shopDetails, lat: 29.37, lng: 47.978 } });

    expect(answer.data.fields).toEqual({ 'shop.lat': 'pin_outside_iraq' });
  });

  test('the passcode is stored as an argon2id hash', async () => {
    const phone = newPhone();
    await ok(signUp(phone));

    const account = await db
      .selectFrom('accounts')
      .selectAll()
      .where('phone', '=', phone)
      .executeTakeFirstOrThrow();

    expect(account.passcodeHash).toMatch(/^\$argon2id\$/);
  });
});

describe('signing in', () => {
  const refused = { status: 422, data: { fields: { passcode: 'sign_in_wrong' } } };

  test('Arabic digits in a passcode equal Latin ones', async () => {
    const phone = newPhone();
    await signUp(phone, { passcode: '١٢٣٤٥٦' });

    expect((await signIn(phone, '123456')).status).toBe(200);
  });

  test('a wrong passcode is 422, so it signs nobody out', async () => {
    expect(await signIn((await pendingShop()).phone, 'not-this')).toMatchObject(refused);
  });

  test('an unknown phone gets the answer of a wrong passcode', async () => {
    expect(await signIn(newPhone())).toMatchObject(refused);
  });

  test("editing the shop's phone leaves the sign-in phone alone", async () => {
    const seller = await pendingShop();

    await seller.updateShop({ phone: newPhone() });

    expect((await signIn(seller.phone)).status).toBe(200);
  });

  test('only five of many guesses at once are compared', async () => {
    const answers = await guessWrong((await pendingShop()).phone, 12);

    expect(answers.filter(({ status }) => status === 422)).toHaveLength(5);
  });

  test('the wait doubles up to fifteen minutes', async () => {
    const { phone } = await pendingShop();
    await guessWrong(phone, 4);
    const waits = [];

    for (const round of [1, 2, 3, 4, 5, 6, 7]) {
      await setClock(addMinutes(start, round * 15));
      await guessWrong(phone, 1);
      waits.push(Number((await signIn(phone)).headers['retry-after']));
    }

    expect(waits).toEqual([30, 60, 120, 240, 480, 900, 900]);
  });

  test('a right passcode starts the count again', async () => {
    const { phone } = await pendingShop();
    await guessWrong(phone, 4);
    await signIn(phone);
    await guessWrong(phone, 4);

    expect((await signIn(phone)).status).toBe(200);
  });
});

describe('resetting the passcode', () => {
  test('the old passcode stops working', async () => {
    const { phone } = await pendingShop();

    await reset(phone, 'brand-new');

    expect((await signIn(phone)).status).toBe(422);
  });

  test('it ends the wait', async () => {
    const { phone } = await pendingShop();
    await guessWrong(phone, 5);

    await reset(phone, 'brand-new');

    expect((await signIn(phone, 'brand-new')).status).toBe(200);
  });

  test('it ends every earlier session', async () => {
    const seller = await pendingShop();

    await reset(seller.phone, 'brand-new');

    expect((await seller.api.get('/shop')).status).toBe(401);
  });

  test('only the holder of the code learns that a phone has no account', async () => {
    expect((await reset(newPhone(), 'brand-new')).data.fields).toEqual({ phone: 'phone_unknown' });
  });
});

describe('sessions', () => {
  test('signing out ends the session', async () => {
    const { api } = await pendingShop();

    await api.post('/auth/logout');

    expect((await api.get('/shop')).status).toBe(401);
  });

  test("signing out leaves the shop's other phone signed in", async () => {
    const seller = await pendingShop();
    const otherPhone = caller(url, (await signIn(seller.phone)).data.token);

    await ok(seller.api.post('/auth/logout'));

    expect((await otherPhone.get('/shop')).status).toBe(200);
  });

  test('a session ends after 30 days without use', async () => {
    const { api } = await pendingShop();

    await setClock(addDays(start, 30));

    expect((await api.get('/shop')).status).toBe(401);
  });

  test('use keeps a session alive', async () => {
    const { api } = await pendingShop();
    await setClock(addDays(start, 29));
    await api.get('/shop');

    await setClock(addDays(start, 58));

    expect((await api.get('/shop')).status).toBe(200);
  });

  test('a token is stored only as a hash', async () => {
    const { token } = await ok(signUp(newPhone()));

    expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(
      token,
    );
  });
});
