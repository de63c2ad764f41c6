import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const deliveries: Migration = {
  async up(db) {
    await sql`
      create table quotes (
        id uuid primary key default gen_random_uuid(),
        "shopId" uuid not null references shops on delete cascade,
        "orderId" uuid references orders on delete cascade,
        "customerName" text not null,
        "customerPhone" text not null,
        "addressText" text not null,
        lat double precision not null,
        lng double precision not null,
        "cashToCollect" bigint not null,
        note text,
        fee integer not null,
        "quoteRef" text not null,
        "pickupLat" double precision not null,
        "pickupLng" double precision not null,
        "expiresAt" timestamptz not null
      );
      create index on quotes ("shopId");
      create index on quotes ("orderId");

      create table deliveries (
        id uuid primary key default gen_random_uuid(),
        seq bigint generated always as identity,
        "shopId" uuid not null references shops on delete cascade,
        "quoteId" uuid not null unique,
        "orderId" uuid references orders on delete cascade,
        "orderNumber" integer,
        "externalRef" text not null,
        status text not null check (
          status in ('requested', 'assigned', 'picked_up', 'delivered', 'cancelled', 'failed')
        ),
        confirming boolean not null,
        "customerName" text not null,
        "customerPhone" text not null,
        "addressText" text not null,
        lat double precision not null,
        lng double precision not null,
        "cashToCollect" bigint not null,
        fee integer not null,
        "driverName" text,
        "driverPhone" text,
        "driverSequence" integer not null default 0,
        note text,
        events jsonb not null,
        "createdAt" timestamptz not null,
        "endedAt" timestamptz,
        -- One number to page by, in which every active delivery outranks every ended one.
        "listRank" bigint generated always as (
          seq + case when "endedAt" is null then 1000000000000000 else 0 end
        ) stored,
        "changedIn" bigint not null,
        check (("endedAt" is null) = (status in ('requested', 'assigned', 'picked_up')))
      );
      create unique index one_driver_per_order on deliveries ("orderId") where "endedAt" is null;
      create index on deliveries ("shopId", "listRank");
      create index on deliveries ("shopId", "changedIn");
      create index on deliveries ("shopId", "endedAt");
      create index on deliveries ("orderId");
      create trigger stamp before insert or update on deliveries
        for each row execute function stamp_change();

      -- Apart from the deliveries, so that a look-up which learns nothing is no change to sync.
      create table delivery_checks (
        "deliveryId" uuid primary key references deliveries on delete cascade,
        "dueAt" timestamptz not null
      );
      create index on delivery_checks ("dueAt");
    `.execute(db);
  },
};
