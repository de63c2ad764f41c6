import { expect, test } from 'vitest';

import { ok } from '../support/caller';
import { serverForThisFile } from '../support/server-per-file';

const { anyone, pendingShop, requestCode } = await serverForThisFile();

async function forgottenPasscode() {
  const { phone } = await pendingShop();
  const code = await requestCode(phone, 'reset');
  return {
    code,
    wrongCode: code === '000000' ? '111111' : '000000',
    check: (typed?: string) =>
      anyone.post('/auth/check-code', { phone, purpose: 'reset', code: typed }),
    reset: () => anyone.post('/auth/reset', { phone, code, passcode: 'brand-new' }),
    askAgain: () => anyone.post('/auth/sms-code', { phone, purpose: 'reset', language: 'ar' }),
  };
}

test('checking refuses a wrong code', async () => {
  const { check, wrongCode } = await forgottenPasscode();

  expect(await check(wrongCode)).toMatchObject({
    status: 422,
    data: { fields: { code: 'code_wrong' } },
  });
});

test('a code that was checked still resets the passcode', async () => {
  const { check, code, reset } = await forgottenPasscode();

  await ok(check(code));

  expect(await reset()).toMatchObject({ status: 200 });
});

test("wrong checks use up a code's five tries", async () => {
  const { check, wrongCode, reset } = await forgottenPasscode();

  for (let tries = 0; tries < 5; tries += 1) await check(wrongCode);

  expect(await reset()).toMatchObject({ status: 422, data: { fields: { code: 'code_wrong' } } });
});

test('asking again right after a reset says that the last code is spent', async () => {
  const { reset, askAgain } = await forgottenPasscode();

  await ok(reset());

  expect(await askAgain()).toMatchObject({ status: 429, data: { code: 'code_spent' } });
});
