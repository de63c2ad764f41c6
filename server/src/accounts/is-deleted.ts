import type { Database } from '../database/connect';

/** Also true once a deleted shop's last records have been purged. */
export async function isDeleted(db: Database, shopId: string): Promise<boolean> {
  const account = await db
    .selectFrom('accounts')
    .select('shopId')
    .where('shopId', '=', shopId)
    .executeTakeFirst();
  return account === undefined;
}
