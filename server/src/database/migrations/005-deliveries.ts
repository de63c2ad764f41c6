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
        "expiresAt" timestamptz not null
      );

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
        note text,
        events jsonb not null,
        "createdAt" timestamptz not null,
        "endedAt" timestamptz,
        "changedIn" bigint not null
      );
      create index on deliveries ("shopId", "changedIn");
      create index on deliveries ("shopId", "endedAt");
      create index on deliveries ("orderId");
      create trigger stamp before insert or update on deliveries
        for each row execute function stamp_change();
    `.execute(db);
  },
};
