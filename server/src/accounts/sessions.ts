import { isAfter } from 'date-fns/isAfter';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';

import { batched } from '../database/batched';
import type { Database } from '../database/connect';
import { newSessionToken, sha256 } from './secrets';

export interface Session {
  tokenHash: string;
  shopId: string;
}

export type SessionFinder = (token: string) => Promise<Session | undefined>;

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

/** Passes over locked rows, since two servers could each hold one that the other waits for. */
async function recordUse(db: Database, hashes: string[], now: Date): Promise<void> {
  const unlocked = db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('tokenHash', '=', sql<string>`any(${hashes})`)
    .forNoKeyUpdate()
    .skipLocked();
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('tokenHash', 'in', unlocked)
    .execute();
}

/** Finding a session counts as using it. */
async function findSessions(
  db: Database,
  tokens: readonly string[],
  now: Date,
): Promise<(Session | undefined)[]> {
  const hashes = tokens.map(sha256);
  const rows = await db
    .selectFrom('sessions')
    .select(['tokenHash', 'shopId', 'lastUsedAt'])
    .where('tokenHash', '=', sql<string>`any(${hashes})`)
    .execute();
  const lasting = rows.filter(({ lastUsedAt }) => isAfter(lastUsedAt, idleLimit(now)));

  const unrecorded = lasting
    .filter(({ lastUsedAt }) => !isAfter(lastUsedAt, subMinutes(now, RECORD_USE_EVERY_MINUTES)))
    .map(({ tokenHash }) => tokenHash);
  if (unrecorded.length > 0) await recordUse(db, unrecorded, now);

  const found = new Map(lasting.map(({ tokenHash, shopId }) => [tokenHash, { tokenHash, shopId }]));
  return hashes.map((hash) => found.get(hash));
}

/** Requests that arrive together share one query. Nothing is kept, so a sign-out holds at once. */
export function createSessionFinder(db: Database, now: () => Date): SessionFinder {
  return batched((tokens) => findSessions(db, tokens, now()));
}
