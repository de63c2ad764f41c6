import { sql } from 'kysely';

import type { Database } from '../database/connect';
import type { MenuTable } from '../database/tables/menu';
import { conflict } from '../http/errors';
import type { Refusal } from '../http/errors';

/** A create that is repeated late must not bring back what another phone has deleted since. */
export function deletedAmong(
  trx: Database,
  kind: MenuTable,
  ids: string[],
): Promise<{ id: string }[]> {
  return trx
    .selectFrom('menu_deletions')
    .select('id')
    .where('id', '=', sql<string>`any(${ids})`)
    .where('kind', '=', kind)
    .execute();
}

export function alreadyDeleted(): Refusal {
  return conflict('deleted', 'The record with this id has been deleted.');
}
