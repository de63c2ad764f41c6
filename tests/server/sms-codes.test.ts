import { addMinutes, addSeconds } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import { serverForThisFile } from '../support/server-per-file';
import { newPhone, PASSCODE, shopDetails } from '../support/world';

const { anyone, pendingShop, requestCode, setClock, sms, smsTo, db } = await serverForThisFile();
const start = new Date('2027-01-09T09:00Z');
beforeEach(() => setClock(start));

const askForCode = (phone: string, details = {}) =>
  anyone.post('/auth/sms-code', { phone, purpose: 'sign_up', language: 'en', ...details });
const verify = (phone: string, code?: string) =>
  anyone.post('/auth/verify', { phone, code, passcode: PASSCODE, shop: shopDetails });
const wrongCode = { status: 422, data: { fields: { code: 'code_wrong' } } };

const otherThan = (code?: string) => (code === '000000' ? '111111' : '000000');

function guessWrong(phone: string, rightCode: string | undefined, times: number) {
  return Promise.all(Array.from({ length: times }, () => verify(phone, otherThan(rightCode))));
}

describe('sending', () => {
  test('the SMS is in the language asked for', async () => {
    const phone = newPhone();

    await askForCode(phone, { language: 'ar' });

    expect((await smsTo(phone))[0].text).toMatch(/^رمز التحقق في ورّاق: \d{6}/);
  });

  test.each(['sign_up', 'reset'])(
    'known and unknown phones get the same answer for %s',
    async (purpose) => {
      const { phone } = await pendingShop();

      const answers = [
        await askForCode(phone, { purpose }),
        await askForCode(newPhone(), { purpose }),
      ];

      expect(answers.map(({ data }) => data)).toEqual([
        { resendAfterSeconds: 60 },
        { resendAfterSeconds: 60 },
      ]);
    },
  );

  test('a resend waits 60 seconds', async () => {
    const phone = newPhone();
    await askForCode(phone);
    await setClock(addSeconds(start, 45));

    expect(await askForCode(phone)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '15' },
    });
  });

  test('requests at once send one SMS', async () => {
    const phone = newPhone();

    await Promise.all([1, 2, 3, 4].map(() => askForCode(phone)));

    expect(await smsTo(phone)).toHaveLength(1);
  });

  test('a sixth code within the hour is refused', async () => {
    const phone = newPhone();
    for (const minute of [1, 2, 3, 4, 5]) {
      await requestCode(phone);
      await setClock(addMinutes(start, minute));
    }

    expect(await askForCode(phone)).toMatchObject({
      status: 429,
      data: { code: 'too_many_codes' },
    });
  });

  test('a gateway that is down gives 502', async () => {
    sms.outcome = 'unavailable';

    expect(await askForCode(newPhone())).toMatchObject({
      status: 502,
      data: { code: 'sms_unavailable' },
    });
  });

  test('a code that the gateway never confirmed works if it arrives', async () => {
    const phone = newPhone();
    sms.outcome = 'unconfirmed';
    await askForCode(phone);

    expect((await verify(phone, (await smsTo(phone))[0].code)).status).toBe(200);
  });

  test.each(['unavailable', 'unconfirmed'] as const)(
    'after an %s SMS the seller can retry at once',
    async (outcome) => {
      const phone = newPhone();
      sms.outcome = outcome;
      await askForCode(phone);
      sms.outcome = 'sent';

      expect((await askForCode(phone)).status).toBe(200);
    },
  );

  test('a code is stored only as a hash', async () => {
    const phone = newPhone();

    const code = await requestCode(phone);

    const row = await db
      .selectFrom('sms_codes')
      .selectAll()
      .where('phone', '=', phone)
      .executeTakeFirstOrThrow();
    expect(Object.values(row)).not.toContain(code);
  });
});

describe('using', () => {
  test('a code works just before ten minutes', async () => {
    const phone = newPhone();
    const code = await requestCode(phone);
    await setClock(addSeconds(start, 599));

    expect((await verify(phone, code)).status).toBe(200);
  });

  test('a code has expired at ten minutes', async () => {
    const phone = newPhone();
    const code = await requestCode(phone);
    await setClock(addMinutes(start, 10));

    expect(await verify(phone, code)).toMatchObject(wrongCode);
  });

  test('a code works once', async () => {
    const phone = newPhone();
    const code = await requestCode(phone);
    await ok(verify(phone, code));

    expect(await verify(phone, code)).toMatchObject(wrongCode);
  });

  test('a code works for one phone', async () => {
    expect(await verify(newPhone(), await requestCode(newPhone()))).toMatchObject(wrongCode);
  });

  test('a code works for one purpose', async () => {
    const phone = newPhone();

    expect(await verify(phone, await requestCode(phone, 'reset'))).toMatchObject(wrongCode);
  });

  test('the fifth try can still be right', async () => {
    const phone = newPhone();
    const code = await requestCode(phone);
    await guessWrong(phone, code, 4);

    expect((await verify(phone, code)).status).toBe(200);
  });

  test('five wrong tries end a code', async () => {
    const phone = newPhone();
    const code = await requestCode(phone);
    await guessWrong(phone, code, 5);

    expect(await verify(phone, code)).toMatchObject(wrongCode);
  });

  test('ten wrong tries in an hour stop even a fresh code', async () => {
    const phone = newPhone();
    for (const minute of [1, 2]) {
      await guessWrong(phone, await requestCode(phone), 5);
      await setClock(addMinutes(start, minute));
    }

    expect(await verify(phone, await requestCode(phone))).toMatchObject({
      status: 429,
      data: { code: 'too_many_tries' },
    });
  });
});

describe('a code for a forgotten passcode', () => {
  async function forgottenPasscode() {
    const { phone } = await pendingShop();
    const code = await requestCode(phone, 'reset');
    return {
      phone,
      code,
      check: (typed?: string) =>
        anyone.post('/auth/check-code', { phone, purpose: 'reset', code: typed }),
      reset: () => anyone.post('/auth/reset', { phone, code, passcode: 'brand-new' }),
    };
  }

  test('checking refuses a wrong code', async () => {
    const { check, code } = await forgottenPasscode();

    expect(await check(otherThan(code))).toMatchObject(wrongCode);
  });

  test('a code that was checked still resets the passcode', async () => {
    const { check, code, reset } = await forgottenPasscode();

    await ok(check(code));

    expect((await reset()).status).toBe(200);
  });

  test("wrong checks use up a code's five tries", async () => {
    const { check, code, reset } = await forgottenPasscode();

    for (let tries = 0; tries < 5; tries += 1) await check(otherThan(code));

    expect(await reset()).toMatchObject(wrongCode);
  });

  test('asking again right after a reset says that the last code is spent', async () => {
    const { phone, reset } = await forgottenPasscode();
    await ok(reset());

    const answer = await askForCode(phone, { purpose: 'reset' });

    expect(answer).toMatchObject({ status: 429, data: { code: 'code_spent' } });
  });
});
