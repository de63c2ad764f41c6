import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const files: Migration = {
  async up(db) {
    await sql`
      create table images (
        url text primary key,
        "shopId" uuid not null references shops,
        "createdAt" timestamptz not null,
        unique ("shopId", url)
      );

      alter table shops add constraint logo_of_same_shop
        foreign key (id, "logoUrl") references images ("shopId", url);

      create table print_files (
        id uuid primary key,
        "fileName" text not null,
        "mimeType" text not null,
        pages integer not null,
        "createdAt" timestamptz not null
      );
    `.execute(db);
  },
};
