import type { SignUp } from '@warraq/domain/accounts';
import { weekdays } from '@warraq/domain/shop';
import type { OpeningHours, SignedIn } from '@warraq/domain/shop';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { invalid } from '../http/errors';
import { getShop } from '../shops/get-shop';
import { inHashingTurn } from './hashing-turn';
import { hashPasscode } from './secrets';
import { startSession } from './sessions';
import { spendCode } from './spend-code';
import { forgetTries } from './try-passcode';

const firstHours: OpeningHours[] = weekdays.map((weekday) => ({
  weekday,
  closed: false,
  opensAt: '09:00',
  closesAt: '21:00',
}));

async function createAccount(
  trx: Database,
  { phone, passcode, shop }: SignUp,
  now: Date,
): Promise<SignedIn> {
  const taken = await trx
    .selectFrom('accounts')
    .select('shopId')
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (taken) throw invalid({ phone: 'phone_taken' });

  const { id: shopId } = await trx
    .insertInto('shops')
    .values({ ...shop, phone, hours: JSON.stringify(firstHours), createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('accounts')
    .values({ shopId, phone, passcodeHash: await hashPasscode(passcode) })
    .execute();
  await forgetTries(trx, phone);
  return { token: await startSession(trx, shopId, now), shop: await getShop(trx, shopId, now) };
}

export function signUp(context: Context, request: SignUp): Promise<SignedIn> {
  return inHashingTurn(() =>
    spendCode(context, { ...request, purpose: 'sign_up' }, (trx) =>
      createAccount(trx, request, context.now()),
    ),
  );
}
