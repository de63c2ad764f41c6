import { connectDatabase } from '@warraq/server/database/connect';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { createTestDatabase } from '../support/database';

const database = await createTestDatabase();
const db = connectDatabase(database.url, { maxConnections: 1 });
afterAll(() => db.destroy().then(database.drop));

const rowsOf = async (query) => (await query.execute(db)).rows;
const preparedStatementsWith = (text: string) =>
  rowsOf(sql`select from pg_prepared_statements where strpos(statement, ${text}) > 0`);

test.each([
  ['2027-01-08 12:30:00+03', '2027-01-08T09:30:00.000Z'],
  ['2027-01-08 09:30:00.25+00', '2027-01-08T09:30:00.250Z'],
  ['2027-01-08 09:30:00.123999+00', '2027-01-08T09:30:00.123Z'],
])('the time %s is read as %s', async (stored, time) => {
  expect(await rowsOf(sql`select ${stored}::timestamptz as time`)).toEqual([{ time }]);
});

test('a statement is prepared once, whatever its values', async () => {
  await rowsOf(sql`select ${1}::integer as counted`);
  await rowsOf(sql`select ${2}::integer as counted`);

  expect(await preparedStatementsWith('as counted')).toHaveLength(1);
});

test('a page is planned afresh each time', async () => {
  await rowsOf(sql`select 1 as paged order by paged limit ${50}`);

  expect(await preparedStatementsWith('as paged')).toEqual([]);
});

test('a query for every column survives a migration that adds one', async () => {
  await rowsOf(sql`create table pens as select 1 as id`);
  const wholePen = sql`select * from pens where id = ${1}`;
  await rowsOf(wholePen);

  await rowsOf(sql`alter table pens add column colour text`);

  expect(await rowsOf(wholePen)).toEqual([{ id: 1, colour: null }]);
});

test('no setting is sent as a start-up parameter that PgBouncer would refuse', async () => {
  expect(
    await rowsOf(
      sql`select name from pg_settings where source = 'client' and name <> 'client_encoding'`,
    ),
  ).toEqual([]);
});
