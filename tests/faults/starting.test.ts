import { spawnSync } from 'node:child_process';

import { expect, onTestFinished, test } from 'vitest';

import { repository } from '../support/expo';
import { startPlatform } from '../support/platform';
import { startArguments } from '../support/production-server';

function startWith(settings: Record<string, string>) {
  return spawnSync(process.execPath, startArguments, {
    cwd: repository,
    env: settings,
    encoding: 'utf8',
    timeout: 30_000,
  });
}

async function newPlatform() {
  const platform = await startPlatform();
  onTestFinished(platform.close);
  return platform;
}

test('with no settings it names each one that is missing, since no secret has a default', () => {
  const { status, stderr } = startWith({});

  expect({ status, missing: stderr.match(/\w+(?= is missing)/g)?.sort() }).toEqual({
    status: 1,
    missing: [
      'ADMIN_API_KEY',
      'COURIER_API_KEY',
      'COURIER_SIGNING_SECRET',
      'COURIER_URL',
      'CUSTOMER_API_KEY',
      'DATABASE_URL',
      'KANNEL_PASSWORD',
      'KANNEL_URL',
      'KANNEL_USERNAME',
    ],
  });
});

test('it refuses one key for both doors', () => {
  const key = 'the-same-key-for-both';

  expect(startWith({ CUSTOMER_API_KEY: key, ADMIN_API_KEY: key }).stderr).toContain(
    'ADMIN_API_KEY must differ from CUSTOMER_API_KEY',
  );
});

test('it has no test hook', async () => {
  const { anyone } = await (await newPlatform()).startServer();

  const answers = await Promise.all([
    anyone.get('/dev'),
    anyone.get('/dev/sms'),
    anyone.put('/dev/clock', { now: null }),
    anyone.put('/dev/courier', {}),
  ]);

  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('servers that start together on an empty database all come up', async () => {
  const { startServer } = await newPlatform();

  const servers = await Promise.all([startServer(), startServer(), startServer()]);

  const answers = await Promise.all(
    servers.map(({ backOffice }) => backOffice.get('/admin/shops')),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
});
