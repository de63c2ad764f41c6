import type { PostgresCursor, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type { PoolClient } from 'pg';

// Each one takes memory on every connection, and a list of values makes a new text for each length.
const MOST_STATEMENTS = 500;
const MOST_VALUES = 30;

const names = new Map<string, string>();

function canBePrepared(text: string): boolean {
  const isSeveralStatements = text.includes(';');
  // A prepared `select *` fails from the moment that a newer server's migration adds a column.
  const asksForEveryColumn = /(?:select |returning |\.)\*/.test(text);
  // PostgreSQL would settle on one plan for an average shop, which sorts a large shop's whole history.
  const readsAPage = / order by .* limit /s.test(text);
  return !isSeveralStatements && !asksForEveryColumn && !readsAPage;
}

function nameOf(text: string, values: readonly unknown[]): string | undefined {
  const hasRoom = names.size < MOST_STATEMENTS && values.length <= MOST_VALUES;
  if (!names.has(text) && hasRoom && canBePrepared(text)) names.set(text, `warraq_${names.size}`);
  return names.get(text);
}

/** Kysely names no statement, so PostgreSQL would parse and plan each one every time. */
export function withPreparedStatements(client: PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): never;
  function query(text: unknown, values: readonly unknown[] = []): Promise<unknown> {
    if (typeof text !== 'string') throw new Error('Streaming queries are not set up');
    return client.query({ name: nameOf(text, values), text, values: [...values] });
  }
  return { query, release: (isBroken) => client.release(isBroken) };
}
