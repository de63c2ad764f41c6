import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const orders: Migration = {
  async up(db) {
    await sql`
      create table orders (
        id uuid primary key,
        "shopId" uuid not null references shops on delete cascade,
        number integer not null,
        source text not null default 'platform',
        status text not null check (status in (
          'new', 'accepted', 'preparing', 'ready', 'out_for_delivery',
          'delivered', 'rejected', 'cancelled'
        )),
        segment text not null check (segment in ('new', 'active', 'done')),
        "statusEvents" jsonb not null,
        "rejectReason" text,
        "rejectNote" text,
        "cancelledBy" text check ("cancelledBy" in ('customer', 'platform')),
        "cancelNote" text,
        items json not null,
        subtotal bigint not null,
        "deliveryFee" integer not null,
        total bigint not null check (total = subtotal + "deliveryFee"),
        "customerName" text not null,
        "foldedName" text not null,
        "customerPhone" text not null,
        "addressText" text not null,
        lat double precision not null,
        lng double precision not null,
        "deliveryMode" text not null default 'none'
          check ("deliveryMode" in ('none', 'driver', 'self')),
        "deliveryId" uuid,
        "createdAt" timestamptz not null,
        "updatedAt" timestamptz not null,
        "endedAt" timestamptz,
        "changedIn" bigint not null,
        unique ("shopId", number),
        constraint status_has_its_event check ("statusEvents" -> -1 ->> 'status' = status)
      );
      create index on orders ("shopId", segment, number);
      create index on orders ("shopId", "changedIn");
      create index on orders ("shopId", "endedAt") where status = 'delivered';
      create index on orders ("createdAt") where status = 'new';
      create trigger stamp before insert or update on orders
        for each row execute function stamp_change();

      create table order_print_files (
        "orderId" uuid not null references orders on delete cascade,
        "fileId" uuid not null,
        primary key ("fileId", "orderId"),
        constraint print_file_exists foreign key ("fileId") references print_files on delete cascade
      );
      create index on order_print_files ("orderId");
    `.execute(db);
  },
};
