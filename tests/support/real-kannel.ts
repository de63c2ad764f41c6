import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

// Where Debian's packages kannel and kannel-extras put them.
const programs = {
  bearerbox: '/usr/sbin/bearerbox',
  smsbox: '/usr/sbin/smsbox',
  fakesmsc: '/usr/lib/kannel/test/fakesmsc',
};

export const isKannelInstalled = Object.values(programs).every((path) => existsSync(path));

async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Returns a function that gives what the program has logged so far. */
function runDuringTest(program: string, ...args: string[]) {
  const child = spawn(program, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  onTestFinished(() => void child.kill('SIGKILL'));
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  return () => log;
}

/** fakesmsc prints a text's big-endian UCS-2 bytes, URL-encoded. */
function messagesIn(log: string) {
  return [...log.matchAll(/Got message \d+: <(\S+) (\S+) ucs-2 (\S+)>/g)].map(
    ([, from, to, printed]) => {
      const bytes = Buffer.from(unescape(printed.replaceAll('+', ' ')), 'latin1');
      return { from, to, text: new TextDecoder('utf-16be').decode(bytes) };
    },
  );
}

/** Both of Kannel's boxes on loopback, with its fakesmsc as the operator. */
export async function startRealKannel() {
  const [adminPort, boxPort, operatorPort, sendPort] = await freePorts(4);
  const user = { username: 'warraq', password: 'kannel-password' };
  const folder = await mkdtemp(join(tmpdir(), 'warraq-kannel-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const config = join(folder, 'kannel.conf');
  await writeFile(
    config,
    `
    group = core
    admin-interface = 127.0.0.1
    admin-port = ${adminPort}
    admin-password = ${user.password}
    smsbox-interface = 127.0.0.1
    smsbox-port = ${boxPort}

    group = smsc
    smsc = fake
    our-host = 127.0.0.1
    port = ${operatorPort}

    group = smsbox
    bearerbox-host = 127.0.0.1
    sendsms-interface = 127.0.0.1
    sendsms-port = ${sendPort}

    group = sendsms-user
    username = ${user.username}
    password = ${user.password}
    concatenation = true
    max-messages = 2
    `,
  );

  const bearerboxLog = runDuringTest(programs.bearerbox, config);
  await expect.poll(bearerboxLog).toContain('Start-up done');
  const smsboxLog = runDuringTest(programs.smsbox, config);
  await expect.poll(smsboxLog).toContain('Connected to bearerbox');
  const address = ['-H', '127.0.0.1', '-r', String(operatorPort)];
  const operatorLog = runDuringTest(programs.fakesmsc, ...address, '-m', '0', '1 2 text unsent');

  return {
    settings: {
      KANNEL_URL: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms`,
      KANNEL_USERNAME: user.username,
      KANNEL_PASSWORD: user.password,
    },
    messagesAtOperator: () => messagesIn(operatorLog()),
  };
}
