import type { TypedCode } from '@warraq/domain/accounts';
import { limits } from '@warraq/domain/limits';
import { addHours } from 'date-fns/addHours';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { invalid, tooOften } from '../http/errors';
import { lockPhone } from './lock-phone';
import { sha256 } from './secrets';

const TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_HOUR = 10;

/** Used, or guessed at too often. */
export function isSpent({ state, wrongTries }: { state: string; wrongTries: number }): boolean {
  return state === 'used' || wrongTries >= TRIES_PER_CODE;
}

async function refuseIfGuessing(trx: Database, phone: string, now: Date): Promise<void> {
  const guessedAt = await trx
    .selectFrom('sms_codes')
    .select(['wrongTries', 'lastWrongTryAt'])
    .where('phone', '=', phone)
    .where('lastWrongTryAt', '>', subHours(now, 1).toISOString())
    .orderBy('lastWrongTryAt')
    .execute();
  const wrongTries = guessedAt.reduce((sum, code) => sum + code.wrongTries, 0);
  if (wrongTries < WRONG_TRIES_PER_HOUR) return;
  const waitMs = differenceInMilliseconds(addHours(guessedAt[0]?.lastWrongTryAt ?? now, 1), now);
  throw tooOften(
    'too_many_tries',
    `A phone gets ${WRONG_TRIES_PER_HOUR} wrong codes an hour.`,
    waitMs,
  );
}

/** The code's id if it is right. A wrong one counts as a try. */
async function tryCode(
  trx: Database,
  { phone, purpose, code }: TypedCode,
  now: Date,
): Promise<string | null> {
  await lockPhone(trx, phone);
  await refuseIfGuessing(trx, phone, now);
  const latest = await trx
    .selectFrom('sms_codes')
    .select(['id', 'codeHash', 'state', 'wrongTries'])
    .where('phone', '=', phone)
    .where('purpose', '=', purpose)
    .where('state', '!=', 'sending')
    .where('createdAt', '>', subMinutes(now, limits.smsCodeMinutes).toISOString())
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  if (!latest || isSpent(latest)) return null;
  if (sha256(latest.id + code) === latest.codeHash) return latest.id;

  await trx
    .updateTable('sms_codes')
    .set({ wrongTries: latest.wrongTries + 1, lastWrongTryAt: now })
    .where('id', '=', latest.id)
    .execute();
  return null;
}

/** Refuses a wrong code, and leaves a right one good. */
export async function checkCode({ db, now }: Context, typed: TypedCode): Promise<void> {
  const codeId = await db.transaction().execute((trx) => tryCode(trx, typed, now()));
  if (!codeId) throw invalid({ code: 'code_wrong' });
}

/** Runs `work` in the transaction that uses the code up, so a failure leaves the code good. */
export async function spendCode<Result extends object>(
  { db, now }: Context,
  typed: TypedCode,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction().execute(async (trx) => {
    const codeId = await tryCode(trx, typed, now());
    // Throwing here would roll back the count of wrong tries.
    if (!codeId) return null;
    await trx.updateTable('sms_codes').set({ state: 'used' }).where('id', '=', codeId).execute();
    return work(trx);
  });
  if (!result) throw invalid({ code: 'code_wrong' });
  return result;
}
