import { sql } from 'kysely';
import type { Migration } from 'kysely';

export const subjects: Migration = {
  async up(db) {
    // The subjects themselves are not listed here, so that a new one needs no migration.
    await sql`
      alter table products
        add column subject text,
        add column author text,
        add constraint subject_fits_kind check (subject is null or kind in ('book', 'notes'));
    `.execute(db);
  },
};
