import type { Database } from '../database/connect';
import type { MenuTable } from '../database/tables/menu';
import { conflict } from '../http/errors';

/** A create that is repeated late must not bring back what another phone has deleted since. */
export async function refuseDeleted(trx: Database, kind: MenuTable, id: string): Promise<void> {
  const deletion = await trx
    .selectFrom('menu_deletions')
    .select('id')
    .where('id', '=', id)
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (deletion) throw conflict('deleted', 'The record with this id has been deleted.');
}
