import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const menu: Migration = {
  async up(db) {
    await sql`
      create table sections (
        id uuid primary key,
        "shopId" uuid not null references shops on delete cascade,
        "nameAr" text not null,
        "nameEn" text,
        "sortOrder" integer not null,
        "changedIn" bigint not null,
        unique ("shopId", id)
      );
      create trigger stamp before insert or update on sections
        for each row execute function stamp_change();

      create table products (
        id uuid primary key,
        "shopId" uuid not null references shops on delete cascade,
        "sectionId" uuid not null,
        name text not null,
        price integer not null check (price between 250 and 10000000 and price % 250 = 0),
        "imageUrl" text,
        description text,
        kind text not null check (kind in ('book', 'notes', 'stationery', 'other')),
        stage text not null default 'none'
          check (stage in ('primary', 'intermediate', 'preparatory', 'university', 'none')),
        grade integer,
        branch text check (branch in ('scientific', 'literary')),
        "soldOut" boolean not null default false,
        hidden boolean not null default false,
        "updatedAt" timestamptz not null,
        "changedIn" bigint not null,
        constraint section_of_same_shop
          foreign key ("shopId", "sectionId") references sections ("shopId", id),
        constraint image_of_same_shop
          foreign key ("shopId", "imageUrl") references images ("shopId", url),
        constraint stage_fits_kind check ((kind in ('book', 'notes')) = (stage <> 'none')),
        constraint grade_fits_stage check (
          grade is null
          or (stage in ('primary', 'university') and grade between 1 and 6)
          or (stage = 'intermediate' and grade between 1 and 3)
          or (stage = 'preparatory' and grade between 4 and 6)
        ),
        constraint branch_fits_stage check (branch is null or stage = 'preparatory')
      );
      create index on products ("shopId", "changedIn");
      create index on products ("sectionId");
      create index on products ("imageUrl") where "imageUrl" is not null;
      create trigger stamp before insert or update on products
        for each row execute function stamp_change();

      -- Tells other phones what is gone, and keeps a repeated create from bringing it back.
      create table menu_deletions (
        id uuid not null,
        kind text not null check (kind in ('sections', 'products')),
        "shopId" uuid not null references shops on delete cascade,
        "changedIn" bigint not null,
        primary key (id, kind)
      );
      create index on menu_deletions ("shopId", "changedIn");
      create trigger stamp before insert on menu_deletions
        for each row execute function stamp_change();
    `.execute(db);
  },
};
