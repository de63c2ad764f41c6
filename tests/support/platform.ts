import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startCourierStandIn } from '@warraq/dev-server/courier/stand-in';
import { runOnServer } from '@warraq/dev-server/database';
import { devKeys } from '@warraq/dev-server/keys';
import { SmsOutbox } from '@warraq/dev-server/sms-outbox';
import { connectDatabase } from '@warraq/server/database/connect';
import { fastify } from 'fastify';
import { sql } from 'kysely';

import { createTestDatabase } from './database';
import { startProductionServer } from './production-server';
import type { ProcessOptions, ProductionServer } from './production-server';
import { connectWorld } from './world';

export type Platform = Awaited<ReturnType<typeof startPlatform>>;

async function startKannelStandIn() {
  const outbox = new SmsOutbox();
  const app = fastify({ forceCloseConnections: true });
  app.get<{ Querystring: { to: string; text: string } }>(
    '/cgi-bin/sendsms',
    async ({ query }, reply) => {
      await outbox.send(query.to, query.text);
      return reply.status(202).send('0: Accepted for delivery');
    },
  );
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url: `${address}/cgi-bin/sendsms`, outbox, close: () => app.close() };
}

/** What production servers need around them, all on loopback: a database, a folder, Kannel and a company. */
export async function startPlatform(options: ProcessOptions = {}) {
  const database = await createTestDatabase();
  const db = connectDatabase(database.url);
  const filesFolder = await mkdtemp(join(tmpdir(), 'warraq-files-'));
  const kannel = await startKannelStandIn();
  const courier = await startCourierStandIn(() => new Date());
  courier.company.mode = 'manual';
  const servers: ProductionServer[] = [];

  const settings = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: database.url,
    CUSTOMER_API_KEY: devKeys.customer,
    ADMIN_API_KEY: devKeys.admin,
    KANNEL_URL: kannel.url,
    KANNEL_USERNAME: 'warraq',
    KANNEL_PASSWORD: 'kannel-password',
    COURIER_URL: courier.settings.url,
    COURIER_API_KEY: courier.settings.apiKey,
    COURIER_SIGNING_SECRET: courier.settings.signingSecret,
    FILES_FOLDER: filesFolder,
  };

  const worldAt = (url: string) => connectWorld(url, async (phone) => kannel.outbox.sentTo(phone));

  async function startServer(overrides: Record<string, string> = {}) {
    const server = await startProductionServer({ ...settings, ...overrides }, options);
    servers.push(server);
    return { ...server, ...worldAt(server.url) };
  }

  function cutDatabaseConnections() {
    return runOnServer(
      database.url,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database.name}' and usename = current_user`,
    );
  }

  async function setDatabaseAway(away: boolean) {
    await runOnServer(database.url, `alter database ${database.name} allow_connections ${!away}`);
    if (away) await cutDatabaseConnections();
  }

  /** New connections find a `pg_is_in_recovery` that says yes before they find PostgreSQL's own. */
  async function setStandby(isStandby: boolean) {
    if (isStandby) {
      await sql`create or replace function public.pg_is_in_recovery() returns boolean return true`.execute(
        db,
      );
    }
    const path = isStandby ? 'public, pg_catalog' : 'default';
    await runOnServer(database.url, `alter database ${database.name} set search_path = ${path}`);
    if (isStandby) await cutDatabaseConnections();
  }

  async function close() {
    await Promise.all([
      ...servers.map((server) => server.stop()),
      kannel.close(),
      courier.close(),
      db.destroy(),
    ]);
    await database.drop();
    await rm(filesFolder, { recursive: true });
  }

  return {
    settings,
    db,
    courier,
    worldAt,
    startServer,
    cutDatabaseConnections,
    setDatabaseAway,
    setStandby,
    close,
  };
}
