import type { ColumnType, GeneratedAlways } from 'kysely';

/** Read as ISO 8601 text. */
export type Time = ColumnType<string, Date | string, Date | string>;

/** Written as JSON text, since pg would send an array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;

export interface Synced {
  shopId: string;
  /** The transaction that last wrote the row, set by a trigger. */
  changedIn: GeneratedAlways<number>;
}
