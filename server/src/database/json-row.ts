import { sql } from 'kysely';
import type { AliasedRawBuilder } from 'kysely';

const ISO_TIME = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/**
 * Selects the columns as one JSON text, for records that the server only passes on: that saves it
 * parsing and serialising each field. A column whose name ends in `At` is a time.
 */
export function jsonRow(columns: readonly string[]): AliasedRawBuilder<string, 'json'> {
  const fields = columns.map((name) =>
    name.endsWith('At') ? `to_char("${name}", ${ISO_TIME}) as "${name}"` : `"${name}"`,
  );
  return sql
    .raw<string>(`(select row_to_json(record)::text from (select ${fields.join()}) as record)`)
    .as('json');
}
