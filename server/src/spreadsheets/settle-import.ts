import type { Database } from '../database/connect';
import type { OwnId } from '../http/input';

/**
 * Records how an import ended, unless that is already known, and says whether it was saved.
 * So an import that is still under way when the phone asks about it can no longer be saved.
 */
export async function settleImport(
  db: Database,
  own: OwnId,
  outcome: { saved: boolean },
): Promise<boolean> {
  const { saved } = await db
    .insertInto('import_outcomes')
    .values({ ...own, ...outcome })
    // Setting the id to itself makes the statement return the row that was there first.
    .onConflict((known) => known.columns(['shopId', 'id']).doUpdateSet({ id: own.id }))
    .returning('saved')
    .executeTakeFirstOrThrow();
  return saved;
}
