import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import type { Database } from '../database/connect';
import { newSessionToken, sha256 } from './secrets';

export interface Session {
  tokenHash: string;
  shopId: string;
}

const IDLE_DAYS = 30;
// Recording every use would turn each read into a write.
const RECORD_USE_EVERY_MINUTES = 10;

/** A session last used at this time or earlier has ended. */
export function idleLimit(now: Date): Date {
  return subHours(now, IDLE_DAYS * 24);
}

export async function startSession(db: Database, shopId: string, now: Date): Promise<string> {
  const token = newSessionToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), shopId, lastUsedAt: now })
    .execute();
  return token;
}

/** Finding a session counts as using it. */
export async function findSession(
  db: Database,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const tokenHash = sha256(token);
  const session = await db
    .selectFrom('sessions')
    .select(['shopId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!session) return undefined;

  const lastUsedAt = new Date(session.lastUsedAt);
  if (lastUsedAt <= idleLimit(now)) return undefined;
  if (lastUsedAt <= subMinutes(now, RECORD_USE_EVERY_MINUTES)) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { tokenHash, shopId: session.shopId };
}
