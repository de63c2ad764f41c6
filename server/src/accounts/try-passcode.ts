import type { SignIn } from '@warraq/domain/accounts';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { tooOften } from '../http/errors';
import { inHashingTurn } from './hashing-turn';
import { lockPhone } from './lock-phone';
import { isRightPasscode } from './secrets';

const FREE_TRIES = 5;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 15 * 60;

function waitAfter(tries: number): number {
  if (tries < FREE_TRIES) return 0;
  return Math.min(FIRST_WAIT_SECONDS * 2 ** (tries - FREE_TRIES), LONGEST_WAIT_SECONDS);
}

/** Counts the try before the slow comparison, so that parallel guesses cannot outrun the count. */
async function countTry({ db, now }: Context, phone: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockPhone(trx, phone);
    const earlier = await trx
      .selectFrom('passcode_tries')
      .select(['count', 'nextTryAt'])
      .where('phone', '=', phone)
      .executeTakeFirst();
    const waitMs =
      earlier && earlier.count >= FREE_TRIES
        ? differenceInMilliseconds(earlier.nextTryAt, now())
        : 0;
    if (waitMs > 0)
      throw tooOften(
        'too_many_tries',
        'Too many wrong passcodes. Wait, or reset the passcode.',
        waitMs,
      );

    const count = (earlier?.count ?? 0) + 1;
    const tries = { phone, count, nextTryAt: addSeconds(now(), waitAfter(count)) };
    await trx
      .insertInto('passcode_tries')
      .values(tries)
      .onConflict((conflict) => conflict.column('phone').doUpdateSet(tries))
      .execute();
  });
}

export async function forgetTries(db: Database, phone: string): Promise<void> {
  await db.deleteFrom('passcode_tries').where('phone', '=', phone).execute();
}

/** The account, if the phone has one and the passcode is right. */
export function tryPasscode(
  context: Context,
  { phone, passcode }: SignIn,
): Promise<{ shopId: string; passcodeHash: string } | undefined> {
  return inHashingTurn(async () => {
    await countTry(context, phone);
    const account = await context.db
      .selectFrom('accounts')
      .select(['shopId', 'passcodeHash'])
      .where('phone', '=', phone)
      .executeTakeFirst();
    if (!(await isRightPasscode(passcode, account?.passcodeHash))) return undefined;
    await forgetTries(context.db, phone);
    return account;
  });
}
