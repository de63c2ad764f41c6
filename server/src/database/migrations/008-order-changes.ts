import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';

import { foldCustomerNames } from './fold-customer-names';

export const orderChanges: Migration = {
  async up(db: Kysely<unknown>) {
    await sql`
      alter table orders
        add column "customerNote" text,
        add column "itemsChangedAt" timestamptz,
        add column "cancelRequest" jsonb,
        add column "cancelRequestNumber" bigint,
        add column "moveIds" jsonb not null default '{}';
      create sequence cancel_request_numbers owned by orders."cancelRequestNumber";
      create index on orders ("shopId", "endedAt", number) where segment = 'done';
      create index on orders ("cancelRequestNumber") where "cancelRequest" is not null;

      -- Filling in old orders is no change that phones need to hear of.
      alter table orders disable trigger stamp;
      update orders set items = (
        select coalesce(json_agg(
          jsonb_build_object('orderedQty', item -> 'qty', 'subject', null, 'author', null) || item
          order by place
        ), '[]')
        from jsonb_array_elements(items::jsonb) with ordinality as lines (item, place)
      );
    `.execute(db);
    await foldCustomerNames(db, 'orders');
    await sql`alter table orders enable trigger stamp`.execute(db);
  },
};
