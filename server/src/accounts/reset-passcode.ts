import type { PasscodeReset } from '@warraq/domain/accounts';
import type { SignedIn } from '@warraq/domain/shop';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { invalid } from '../http/errors';
import { getShop } from '../shops/get-shop';
import { inHashingTurn } from './hashing-turn';
import { hashPasscode } from './secrets';
import { startSession } from './sessions';
import type { Session } from './sessions';
import { spendCode } from './spend-code';
import { forgetTries } from './try-passcode';

async function replacePasscode(
  trx: Database,
  { phone, passcode }: PasscodeReset,
  now: Date,
): Promise<SignedIn & { endedSessions: Pick<Session, 'tokenHash'>[] }> {
  const account = await trx
    .updateTable('accounts')
    .set({ passcodeHash: await hashPasscode(passcode) })
    .where('phone', '=', phone)
    .returning('shopId')
    .executeTakeFirst();
  if (!account) throw invalid({ phone: 'phone_unknown' });

  const { shopId } = account;
  await forgetTries(trx, phone);
  return {
    endedSessions: await trx
      .deleteFrom('sessions')
      .where('shopId', '=', shopId)
      .returning('tokenHash')
      .execute(),
    token: await startSession(trx, shopId, now),
    shop: await getShop(trx, shopId, now),
  };
}

export async function resetPasscode(context: Context, reset: PasscodeReset): Promise<SignedIn> {
  const { endedSessions, ...signedIn } = await inHashingTurn(() =>
    spendCode(context, { ...reset, purpose: 'reset' }, (trx) =>
      replacePasscode(trx, reset, context.now()),
    ),
  );
  context.live.disconnect(endedSessions);
  return signedIn;
}
