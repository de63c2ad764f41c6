import { randomUUID } from 'node:crypto';

import type { CodeRequest, CodeSent } from '@warraq/domain/accounts';
import type { Language } from '@warraq/domain/language';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { Refusal, tooOften } from '../http/errors';
import { lockPhone } from './lock-phone';
import { newSmsCode, sha256 } from './secrets';
import { isSpent } from './spend-code';

const RESEND_AFTER_SECONDS = 60;
const CODES_PER_HOUR = 5;

const smsText: Record<Language, (code: string) => string> = {
  ar: (code) => `رمز التحقق في ورّاق: ${code}\nلا تشاركه مع أحد.`,
  en: (code) => `Your Warraq code is ${code}\nDo not share it.`,
};

async function refuseIfTooSoon(
  trx: Database,
  { phone, purpose }: CodeRequest,
  now: Date,
): Promise<void> {
  const lastHour = await trx
    .selectFrom('sms_codes')
    .select(['purpose', 'state', 'wrongTries', 'createdAt'])
    .where('phone', '=', phone)
    .where('createdAt', '>', subHours(now, 1).toISOString())
    .orderBy('createdAt', 'desc')
    .execute();

  const oldestAllowed = lastHour[CODES_PER_HOUR - 1];
  if (oldestAllowed) {
    const waitMs = differenceInMilliseconds(addHours(oldestAllowed.createdAt, 1), now);
    throw tooOften(
      'too_many_codes',
      `A phone gets at most ${CODES_PER_HOUR} codes an hour.`,
      waitMs,
    );
  }
  // The seller was told that an unconfirmed code failed, so may retry at once.
  const latest = lastHour.find((code) => code.purpose === purpose && code.state !== 'unconfirmed');
  if (!latest) return;
  const waitMs = differenceInMilliseconds(addSeconds(latest.createdAt, RESEND_AFTER_SECONDS), now);
  // `resend_too_soon` tells the phone that the last code is still the one to enter.
  const code = isSpent(latest) ? 'code_spent' : 'resend_too_soon';
  if (waitMs > 0) throw tooOften(code, `A resend waits ${RESEND_AFTER_SECONDS} seconds.`, waitMs);
}

/** Never looks the phone up, so that the answer cannot show whether it has an account. */
export async function sendCode({ db, sms, now }: Context, request: CodeRequest): Promise<CodeSent> {
  const { phone, purpose, language } = request;
  const id = randomUUID();
  const code = newSmsCode();
  await db.transaction().execute(async (trx) => {
    await lockPhone(trx, phone);
    await refuseIfTooSoon(trx, request, now());
    await trx
      .insertInto('sms_codes')
      .values({
        id,
        phone,
        purpose,
        codeHash: sha256(id + code),
        state: 'sending',
        createdAt: now(),
      })
      .execute();
  });

  const outcome = await sms.send(phone, smsText[language](code), 'code');
  if (outcome === 'sent' || outcome === 'unconfirmed') {
    await db.updateTable('sms_codes').set({ state: outcome }).where('id', '=', id).execute();
  } else {
    // A code that never left does not count against the phone.
    await db.deleteFrom('sms_codes').where('id', '=', id).execute();
  }

  if (outcome === 'sent') return { resendAfterSeconds: RESEND_AFTER_SECONDS };
  if (outcome === 'over_ceiling') {
    const waitMs = differenceInMilliseconds(addHours(startOfHour(now()), 1), now());
    throw tooOften('sms_ceiling', 'No more SMS can be sent this hour.', waitMs);
  }
  throw new Refusal(502, { code: `sms_${outcome}`, message: 'The SMS could not be sent.' });
}
