import { Migrator } from 'kysely';
import type { Migration } from 'kysely';

import { connectDatabase } from './connect';
import { shopsAndAccounts } from './migrations/001-shops-and-accounts';
import { files } from './migrations/002-files';
import { menu } from './migrations/003-menu';
import { orders } from './migrations/004-orders';
import { deliveries } from './migrations/005-deliveries';
import { notifications } from './migrations/006-notifications';
import { revisions } from './migrations/007-revisions';
import { orderChanges } from './migrations/008-order-changes';
import { subjects } from './migrations/009-subjects';
import { outsideOrdersAndPayments } from './migrations/010-outside-orders-and-payments';
import { runsAndPurges } from './migrations/011-runs-and-purges';
import { imports } from './migrations/012-imports';
import { takenEdits } from './migrations/013-taken-edits';
import { repeatedReminders } from './migrations/014-repeated-reminders';

// Forward only: a released migration never changes, and none has a way down.
const migrations: Record<string, Migration> = {
  '001-shops-and-accounts': shopsAndAccounts,
  '002-files': files,
  '003-menu': menu,
  '004-orders': orders,
  '005-deliveries': deliveries,
  '006-notifications': notifications,
  '007-revisions': revisions,
  '008-order-changes': orderChanges,
  '009-subjects': subjects,
  '010-outside-orders-and-payments': outsideOrdersAndPayments,
  '011-runs-and-purges': runsAndPurges,
  '012-imports': imports,
  '013-taken-edits': takenEdits,
  '014-repeated-reminders': repeatedReminders,
};

/** Kysely holds a lock while it migrates, so servers may start together. */
export async function migrate(databaseUrl: string): Promise<void> {
  // A migration may work for a long time without a word.
  const db = connectDatabase(databaseUrl, { silenceMs: 0 });
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest().finally(() => db.destroy());
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
