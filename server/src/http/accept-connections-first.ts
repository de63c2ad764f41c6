import { setImmediate as endOfTurn } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import type { Backlog } from '../backlog';

// Long enough for the work in hand to end, since the turns are short only after that.
const LONGEST_HOLD_MS = 1_500;

/**
 * Node accepts one connection in each turn of its event loop, and a busy server's turns are long.
 * A crowd would wait in the kernel, where it can be neither counted nor refused. So while
 * connections are waiting, a server with a backlog holds new requests, which keeps the turns short.
 */
export function acceptConnectionsFirst(app: FastifyInstance, backlog: Backlog): void {
  let accepted = 0;
  let accepting: Promise<void> | null = null;

  async function acceptAllWaiting(): Promise<void> {
    const deadline = performance.now() + LONGEST_HOLD_MS;
    await endOfTurn();
    let acceptedBefore;
    do {
      acceptedBefore = accepted;
      await endOfTurn();
    } while (accepted > acceptedBefore && performance.now() < deadline);
    accepting = null;
  }

  app.server.on('connection', () => {
    accepted += 1;
    accepting ??= acceptAllWaiting();
  });
  app.addHook('onRequest', (_request, _reply, done) => {
    if (accepting && backlog.length > 0) void backlog.waitFor(accepting).then(() => done());
    else done();
  });
}
