import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import type { Context } from '../context';
import { idleLimit } from './sessions';

/** Removes idle sessions, and the codes and counts that no limit looks at any more. */
export async function purgeSignInRecords({ db, live, now }: Context): Promise<void> {
  live.disconnect(
    await db
      .deleteFrom('sessions')
      .where('lastUsedAt', '<=', idleLimit(now()).toISOString())
      .returning('tokenHash')
      .execute(),
  );
  await db
    .deleteFrom('sms_codes')
    .where('createdAt', '<', subHours(now(), 2).toISOString())
    .execute();
  await db.deleteFrom('sms_counts').where('hour', '<', subHours(now(), 2).toISOString()).execute();
  await db
    .deleteFrom('passcode_tries')
    .where('nextTryAt', '<', subDays(now(), 1).toISOString())
    .execute();
}
