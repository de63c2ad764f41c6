import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const notifications: Migration = {
  async up(db) {
    await sql`
      create table notifications (
        id uuid primary key default gen_random_uuid(),
        seq bigint generated always as identity,
        "shopId" uuid not null references shops on delete cascade,
        "refId" uuid,
        facts jsonb not null,
        read boolean not null default false,
        "createdAt" timestamptz not null,
        "changedIn" bigint not null
      );
      create index on notifications ("shopId", seq);
      create index on notifications ("shopId", "changedIn");
      create index on notifications ("shopId") where not read;
      create trigger stamp before insert or update on notifications
        for each row execute function stamp_change();

      -- socket.io's PostgreSQL adapter asks for this table.
      create table socket_io_attachments (
        id bigserial unique,
        created_at timestamptz default now(),
        payload bytea
      );
    `.execute(db);
  },
};
