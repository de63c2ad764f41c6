import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

import { foldCustomerNames } from './fold-customer-names';

export const outsideOrdersAndPayments: Migration = {
  async up(db: Kysely<unknown>) {
    await sql`
      alter table quotes
        add column "activeDeliverySeq" bigint not null default 0,
        add column "addedFee" integer not null default 0;
      alter table delivery_checks add column "timesNotFound" integer not null default 0;

      alter table deliveries
        add column "outsideNumber" integer,
        add column "addedFee" integer not null default 0,
        add column "foldedName" text not null default '',
        add column "bookingProblem" text check ("bookingProblem" in ('refused', 'untraced')),
        add column "endReason" text,
        add column "cashCollected" bigint,
        add column "endedOn" date generated always as (
          ("endedAt" at time zone interval '3 hours')::date
        ) stored;
      update deliveries set "outsideNumber" = numbered.number
      from (
        select id, row_number() over (partition by "shopId" order by seq) as number
        from deliveries where "orderId" is null
      ) as numbered
      where deliveries.id = numbered.id;
      create unique index on deliveries ("shopId", "outsideNumber");
      create index on deliveries ("shopId", "customerPhone", "outsideNumber") where "orderId" is null;
      -- The balance is summed from this index alone.
      create index on deliveries ("shopId", "endedOn")
        include ("endedAt", "cashToCollect", "cashCollected", fee) where status = 'delivered';

      create table cash_payments (
        id uuid primary key,
        seq bigint generated always as identity,
        "shopId" uuid not null references shops on delete cascade,
        amount bigint not null check (amount <> 0),
        note text,
        "createdAt" timestamptz not null,
        removed boolean not null default false
      );
      create index on cash_payments ("shopId", "createdAt");
    `.execute(db);
    await foldCustomerNames(db, 'deliveries');
  },
};
