import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const runsAndPurges: Migration = {
  async up(db) {
    await sql`
      -- Unlogged on purpose: see live/database-runs.ts.
      create unlogged table database_runs (
        id text primary key default left(md5(gen_random_uuid()::text), 12),
        copy text not null,
        "startedAt" timestamptz not null,
        unique (copy, "startedAt")
      );

      alter table shops add column "openMinutes" int4multirange;
      create index on shops (id) where "openMinutes" is null;

      create function forget_open_minutes() returns trigger language plpgsql as $$
      begin
        new."openMinutes" := null;
        return new;
      end $$;
      create trigger forget_open_minutes before update of hours on shops
        for each row when (old.hours <> new.hours) execute function forget_open_minutes();
      -- Neither numbering an order nor filling in the open minutes is a change to the shop.
      create or replace trigger stamp_update before update on shops
        for each row when (
          old."lastOrderNumber" = new."lastOrderNumber"
          and not (old."openMinutes" is null and new."openMinutes" is not null)
        ) execute function stamp_change();

      create index on notifications ("createdAt") where read and "refId" is not null;

      alter table print_files add column "keptUntil" timestamptz not null default 'epoch';
      create index on print_files ("keptUntil");

      alter table images add column "mayBeUnused" boolean not null default true;
      create index on images ("shopId") where "mayBeUnused";

      create function release_photo() returns trigger language plpgsql as $$
      begin
        update images set "mayBeUnused" = true where url = old."imageUrl";
        return null;
      end $$;
      create trigger release_photo after delete or update of "imageUrl" on products
        for each row when (old."imageUrl" is not null) execute function release_photo();

      create function release_logo() returns trigger language plpgsql as $$
      begin
        update images set "mayBeUnused" = true where url = old."logoUrl";
        return null;
      end $$;
      create trigger release_logo after update of "logoUrl" on shops
        for each row when (old."logoUrl" is not null) execute function release_logo();
    `.execute(db);
  },
};
