import type { CodePurpose } from '@warraq/domain/accounts';
import { addHours } from 'date-fns/addHours';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { invalid, tooOften } from '../http/errors';
import { lockPhone } from './lock-phone';
import { sha256 } from './secrets';

interface TypedCode {
  phone: string;
  purpose: CodePurpose;
  code: string;
}

const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_HOUR = 10;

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

/** Uses the code up if it is right, and counts the try if it is wrong. */
async function tryCode(
  trx: Database,
  { phone, purpose, code }: TypedCode,
  now: Date,
): Promise<boolean> {
  const latest = await trx
    .selectFrom('sms_codes')
    .select(['id', 'codeHash', 'state', 'wrongTries'])
    .where('phone', '=', phone)
    .where('purpose', '=', purpose)
    .where('state', '!=', 'sending')
    .where('createdAt', '>', subMinutes(now, CODE_LIFE_MINUTES).toISOString())
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  if (!latest || latest.state === 'used' || latest.wrongTries >= TRIES_PER_CODE) return false;

  const isRight = sha256(latest.id + code) === latest.codeHash;
  await trx
    .updateTable('sms_codes')
    .set(isRight ? { state: 'used' } : { wrongTries: latest.wrongTries + 1, lastWrongTryAt: now })
    .where('id', '=', latest.id)
    .execute();
  return isRight;
}

/** Runs `work` in the transaction that uses the code up, so a failure leaves the code good. */
export async function spendCode<Result extends object>(
  { db, now }: Context,
  typed: TypedCode,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction().execute(async (trx) => {
    await lockPhone(trx, typed.phone);
    await refuseIfGuessing(trx, typed.phone, now());
    // Throwing here would roll back the count of wrong tries.
    return (await tryCode(trx, typed, now())) ? work(trx) : null;
  });
  if (!result) throw invalid({ code: 'code_wrong' });
  return result;
}
