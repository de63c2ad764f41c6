import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const imports: Migration = {
  async up(db) {
    await sql`
      -- Lets a phone that lost the reply to an import learn whether it was saved.
      create table import_outcomes (
        "shopId" uuid not null references shops on delete cascade,
        id uuid not null,
        saved boolean not null,
        primary key ("shopId", id)
      );

      -- How a product's row of an export read when that file was last imported.
      create table imported_rows (
        "productId" uuid primary key references products on delete cascade,
        "exportCode" text not null
      );

      -- A file goes on calling a section by the name that it had before it was renamed.
      create table former_section_names (
        "sectionId" uuid not null references sections on delete cascade,
        name text not null,
        primary key ("sectionId", name)
      );

      create function keep_former_section_names() returns trigger language plpgsql as $$
      begin
        insert into former_section_names
        select old.id, name from unnest(array[old."nameAr", old."nameEn"]) as name
        where name is not null
        on conflict do nothing;
        return null;
      end $$;

      create trigger keep_former_names after update of "nameAr", "nameEn" on sections
        for each row execute function keep_former_section_names();
    `.execute(db);
  },
};
