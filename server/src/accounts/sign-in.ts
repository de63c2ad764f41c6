import type { SignIn } from '@warraq/domain/accounts';
import type { SignedIn } from '@warraq/domain/shop';

import type { Context } from '../context';
import { invalid } from '../http/errors';
import { getShop } from '../shops/get-shop';
import { startSession } from './sessions';
import { tryPasscode } from './try-passcode';

export async function signIn(context: Context, credentials: SignIn): Promise<SignedIn> {
  const account = await tryPasscode(context, credentials);
  if (!account) throw invalid({ passcode: 'sign_in_wrong' });

  const { shopId, passcodeHash } = account;
  const now = context.now();
  return context.db.transaction().execute(async (trx) => {
    // A reset during the comparison must not leave a session made with the old passcode.
    const unchanged = await trx
      .selectFrom('accounts')
      .select('shopId')
      .where('shopId', '=', shopId)
      .where('passcodeHash', '=', passcodeHash)
      .forShare()
      .executeTakeFirst();
    if (!unchanged) throw invalid({ passcode: 'sign_in_wrong' });
    return { token: await startSession(trx, shopId, now), shop: await getShop(trx, shopId, now) };
  });
}
