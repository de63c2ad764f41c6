import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const revisions: Migration = {
  async up(db) {
    await sql`
      -- Transaction ids cannot order a row's versions: the one that began first may write last.
      create function stamp_revision() returns trigger language plpgsql as $$
      begin
        new."changedIn" := pg_current_xact_id()::text::bigint;
        new.revision := coalesce(old.revision, 0) + 1;
        return new;
      end $$;

      alter table orders add column revision integer not null default 1;
      drop trigger stamp on orders;
      create trigger stamp before insert or update on orders
        for each row execute function stamp_revision();
      create index on orders ("shopId", "endedAt") where status = 'cancelled';

      alter table deliveries add column revision integer not null default 1;
      drop trigger stamp on deliveries;
      create trigger stamp before insert or update on deliveries
        for each row execute function stamp_revision();
    `.execute(db);
  },
};
