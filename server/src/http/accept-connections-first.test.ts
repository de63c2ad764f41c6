import { once } from 'node:events';
import { get } from 'node:http';

import { fastify } from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';

import { Backlog } from '../backlog';
import { acceptConnectionsFirst } from './accept-connections-first';

const CROWD = 20;

/** How many of a crowd's connections had been accepted when the first request was served. */
async function acceptedAtFirstAnswer(backlog: Backlog) {
  // So that a slow machine does not reach the longest hold.
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const app = fastify({ forceCloseConnections: true });
  acceptConnectionsFirst(app, backlog);
  let accepted = 0;
  app.server.on('connection', () => (accepted += 1));
  app.get('/', (_request, reply) => reply.header('accepted', accepted).send());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const answers = await Promise.all(
    Array.from({ length: CROWD }, () => once(get(url), 'response')),
  );
  return Math.min(...answers.map(([{ headers }]) => Number(headers.accepted)));
}

test('a busy server accepts a crowd of connections before it serves the first', async () => {
  const backlog = new Backlog();
  void backlog.waitFor(new Promise(() => {}));

  expect(await acceptedAtFirstAnswer(backlog)).toBe(CROWD);
});

test('a server with no backlog serves while a crowd is still arriving', async () => {
  expect(await acceptedAtFirstAnswer(new Backlog())).toBeLessThan(CROWD);
});
