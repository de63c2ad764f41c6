import { once } from 'node:events';
import { get } from 'node:http';

import { fastify } from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';

import { Backlog } from '../backlog';
import { acceptConnectionsFirst } from './accept-connections-first';

test('a crowd of connections is accepted before the first of them is served', async () => {
  // So that a slow machine does not reach the longest hold.
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const app = fastify({ forceCloseConnections: true });
  acceptConnectionsFirst(app, new Backlog());
  let accepted = 0;
  app.server.on('connection', () => (accepted += 1));
  app.get('/', (_request, reply) => reply.header('accepted', accepted).send());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const answers = await Promise.all(Array.from({ length: 20 }, () => once(get(url), 'response')));

  expect(new Set(answers.map(([{ headers }]) => headers.accepted))).toEqual(new Set(['20']));
});
