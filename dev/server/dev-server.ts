import cors from '@fastify/cors';
import { ANSWER_HEADER } from '@warraq/domain/api';
import { buildServer } from '@warraq/server/build-server';
import type { WarraqServer } from '@warraq/server/build-server';
import { createFolderFileStore } from '@warraq/server/gateways/folder-file-store';
import { createHttpCourier } from '@warraq/server/gateways/http-courier';
import type { ApiKeys } from '@warraq/server/http/guard';
import type { LogSettings } from '@warraq/server/http/logging';

import { DevClock } from './clock';
import { addConsole } from './console/routes';
import { startCourierStandIn } from './courier/stand-in';
import { devFileWorker } from './file-worker';
import { SmsOutbox } from './sms-outbox';
import { addTestHooks } from './test-hooks';
import type { StandIns } from './test-hooks';

export interface DevServerSettings {
  host: string;
  port: number;
  databaseUrl: string;
  filesFolder: string;
  keys: ApiKeys;
  log?: LogSettings;
  courierTimeoutMs?: number;
  smsPerHour?: number;
  trustedProxies?: string[];
  beforeListening?: (server: BuiltDevServer) => Promise<void>;
}

export type BuiltDevServer = WarraqServer & StandIns;

export interface DevServer extends BuiltDevServer {
  /** Its address from this machine. */
  url: string;
}

/** The real server, with stand-ins for the SMS gateway, the delivery company and the clock. */
export async function startDevServer(settings: DevServerSettings): Promise<DevServer> {
  const clock = new DevClock();
  const standIns = { clock, sms: new SmsOutbox(), courier: await startCourierStandIn(clock.now) };
  const server = await buildServer({
    databaseUrl: settings.databaseUrl,
    keys: settings.keys,
    now: clock.now,
    sms: standIns.sms,
    smsPerHour: settings.smsPerHour ?? 100_000,
    courier: createHttpCourier({
      ...standIns.courier.settings,
      timeoutMs: settings.courierTimeoutMs ?? 3_000,
    }),
    files: createFolderFileStore(settings.filesFolder),
    fileWorker: devFileWorker,
    trustedProxies: settings.trustedProxies ?? [],
    log: settings.log ?? { level: 'warn' },
  });

  const { app } = server;
  // The browser preview comes from another port. A phone needs no CORS.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after', ANSWER_HEADER],
    maxAge: 600,
  });
  await addTestHooks(server, standIns);
  addConsole(app, settings.keys);
  app.addHook('onClose', standIns.courier.close);

  await settings.beforeListening?.({ ...server, ...standIns });
  const url = await app.listen({ host: settings.host, port: settings.port });
  standIns.courier.sendEventsTo(url);
  return { ...server, ...standIns, url };
}
