import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import type { FileStore } from './gateways/file-store';
import { createFileWorker } from './gateways/file-worker';
import { createFolderFileStore } from './gateways/folder-file-store';
import { createHttpCourier } from './gateways/http-courier';
import { createKannelSms } from './gateways/kannel-sms';
import { createS3FileStore } from './gateways/s3-file-store';
import { drainConnections } from './http/drain-connections';
import { readSettings } from './settings';
import type { Settings } from './settings';
import { scheduleTimedWork } from './timed-work';

const COURIER_TIMEOUT_MS = 8_000;
const SHUTDOWN_GRACE_MS = 25_000;
// Past Node's default of 511, the kernel would leave a crowd's connections unanswered.
const WAITING_CONNECTIONS = 4_096;

function openFileStore(settings: Settings): FileStore {
  if (!settings.S3_BUCKET) return createFolderFileStore(settings.FILES_FOLDER);
  return createS3FileStore({
    bucket: settings.S3_BUCKET,
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

const settings = readSettings(process.env);
if ('problems' in settings) {
  console.error(['Warraq cannot start:', ...settings.problems].join('\n  '));
  process.exit(1);
}

const { app, context } = await buildServer({
  databaseUrl: settings.DATABASE_URL,
  keys: { customer: settings.CUSTOMER_API_KEY, admin: settings.ADMIN_API_KEY },
  now: () => new Date(),
  sms: createKannelSms({
    url: settings.KANNEL_URL,
    username: settings.KANNEL_USERNAME,
    password: settings.KANNEL_PASSWORD,
    sender: settings.KANNEL_SENDER,
    onQueued: (): void => app.log.warn('SMS queued: Kannel has no link to an operator'),
  }),
  smsPerHour: settings.SMS_PER_HOUR,
  courier: createHttpCourier({
    url: settings.COURIER_URL,
    apiKey: settings.COURIER_API_KEY,
    signingSecret: settings.COURIER_SIGNING_SECRET,
    timeoutMs: COURIER_TIMEOUT_MS,
  }),
  files: openFileStore(settings),
  fileWorker: createFileWorker(new URL('./worker.js', import.meta.url)),
  trustedProxies: settings.TRUSTED_PROXIES?.split(/\s*,\s*/) ?? [],
  log: { level: settings.LOG_LEVEL },
});

app.addHook('onClose', scheduleTimedWork(context));
closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
  if (err) app.log.error({ err }, 'stopping after an unexpected error');
  await drainConnections(app.server);
  await app.close();
});
await app.listen({ host: settings.HOST, port: settings.PORT, backlog: WAITING_CONNECTIONS });
