import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const repeatedReminders: Migration = {
  async up(db) {
    await sql`
      alter table accounts add column "reminderTimes" timestamptz[] not null default '{}';
      update accounts set "reminderTimes" = array["remindedAt"] where "remindedAt" is not null;
      alter table accounts drop column "remindedAt";
    `.execute(db);
  },
};
