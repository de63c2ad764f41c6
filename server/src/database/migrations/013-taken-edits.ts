import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const takenEdits: Migration = {
  async up(db) {
    await sql`
      -- Lets a phone that lost the reply to an edit send it again with no second effect.
      create table taken_edits (
        "shopId" uuid not null references shops on delete cascade,
        id uuid not null,
        "takenAt" timestamptz not null,
        primary key ("shopId", id)
      );
      create index on taken_edits ("takenAt");
    `.execute(db);
  },
};
