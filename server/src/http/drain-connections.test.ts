import { once } from 'node:events';
import { Agent, get } from 'node:http';
import type { IncomingMessage } from 'node:http';

import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { drainConnections } from './drain-connections';

/** A server, and a way to ask it that keeps its connection alive as a proxy does. */
async function serverBehindProxy() {
  const app = fastify().get('/', () => 'done');
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const agent = new Agent({ keepAlive: true });
  async function ask() {
    const answer = await new Promise<IncomingMessage>((resolve, reject) =>
      get(url, { agent }, resolve).on('error', reject),
    );
    await once(answer.resume(), 'end');
    return { status: answer.statusCode, connection: answer.headers.connection };
  }
  return { server: app.server, ask };
}

test('a kept-alive connection gets one more answer, which closes it', async () => {
  const { server, ask } = await serverBehindProxy();
  await ask();

  void drainConnections(server);

  expect(await ask()).toEqual({ status: 200, connection: 'close' });
});

test('a new connection is refused, so that the proxy tries another server', async () => {
  const { server, ask } = await serverBehindProxy();

  await drainConnections(server);

  await expect(ask()).rejects.toThrow('ECONNREFUSED');
});
