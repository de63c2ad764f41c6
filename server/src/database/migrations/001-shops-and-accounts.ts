import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const shopsAndAccounts: Migration = {
  async up(db) {
    await sql`
      create function stamp_change() returns trigger language plpgsql as $$
      begin
        new."changedIn" := pg_current_xact_id()::text::bigint;
        return new;
      end $$;

      create table shops (
        id uuid primary key default gen_random_uuid(),
        seq bigint generated always as identity unique,
        "ownerUserId" uuid not null default gen_random_uuid(),
        name text not null,
        phone text not null,
        "logoUrl" text,
        lat double precision not null,
        lng double precision not null,
        "addressText" text not null default '',
        status text not null default 'pending'
          check (status in ('pending', 'approved', 'rejected', 'suspended')),
        "rejectReason" text,
        "isOpen" boolean not null default true,
        "pausedUntil" timestamptz,
        "prepNote" text not null default '',
        "printingEnabled" boolean not null default false,
        "printPriceBW" integer not null default 100,
        "printPriceColor" integer not null default 250,
        "bindingPrice" integer,
        language text not null check (language in ('ar', 'en')),
        hours jsonb not null check (jsonb_array_length(hours) = 7),
        "lastOrderNumber" integer not null default 0,
        "createdAt" timestamptz not null,
        "deletedAt" timestamptz,
        "changedIn" bigint not null
      );
      create index on shops ("deletedAt") where "deletedAt" is not null;
      create trigger stamp_insert before insert on shops
        for each row execute function stamp_change();
      -- Numbering an order is no change to the shop.
      create trigger stamp_update before update on shops
        for each row when (old."lastOrderNumber" = new."lastOrderNumber")
        execute function stamp_change();

      create table accounts (
        "shopId" uuid primary key references shops on delete cascade,
        phone text not null unique,
        "passcodeHash" text not null,
        "remindedAt" timestamptz
      );

      create table sessions (
        "tokenHash" text primary key,
        "shopId" uuid not null references accounts on delete cascade,
        "lastUsedAt" timestamptz not null,
        "lastEditNumber" bigint not null default 0
      );
      create index on sessions ("shopId");
      create index on sessions ("lastUsedAt");

      create table sms_codes (
        id uuid primary key,
        phone text not null,
        purpose text not null check (purpose in ('sign_up', 'reset')),
        "codeHash" text not null,
        state text not null check (state in ('sending', 'sent', 'unconfirmed', 'used')),
        "wrongTries" integer not null default 0,
        "lastWrongTryAt" timestamptz,
        "createdAt" timestamptz not null
      );
      create index on sms_codes (phone);

      create table passcode_tries (
        phone text primary key,
        count integer not null,
        "nextTryAt" timestamptz not null
      );

      create table sms_counts (
        hour timestamptz primary key,
        count integer not null
      );
    `.execute(db);
  },
};
