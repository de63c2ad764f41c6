import type { PasscodeReset } from '@warraq/domain/accounts';
import type { SignedIn } from '@warraq/domain/shop';

import type { Context } from '../context';
import { invalid } from '../http/errors';
import { getShop } from '../shops/get-shop';
import { hashPasscode } from './secrets';
import { startSession } from './sessions';
import { spendCode } from './spend-code';
import { forgetTries } from './try-passcode';

export async function resetPasscode(
  context: Context,
  { phone, code, passcode }: PasscodeReset,
): Promise<SignedIn> {
  const now = context.now();
  const { endedSessions, ...signedIn } = await spendCode(
    context,
    { phone, code, purpose: 'reset' },
    async (trx) => {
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
    },
  );
  context.live.disconnect(endedSessions);
  return signedIn;
}
