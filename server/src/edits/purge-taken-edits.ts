import { subDays } from 'date-fns/subDays';

import type { Context } from '../context';

const KEEP_DAYS = 30;

export async function purgeTakenEdits({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('taken_edits')
    .where('takenAt', '<', subDays(now(), KEEP_DAYS).toISOString())
    .execute();
}
