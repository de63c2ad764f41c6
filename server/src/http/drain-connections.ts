import type { Server as HttpServer, ServerResponse } from 'node:http';
import { Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const DRAIN_MS = 3_000;

/**
 * Stops listening, and gives a proxy time to let go of its kept-alive connections. Closing an idle
 * one can cross with the proxy's next request on it, and a proxy does not repeat a POST.
 */
export async function drainConnections(server: HttpServer): Promise<void> {
  server.prependListener('request', (_request, response: ServerResponse) =>
    response.setHeader('connection', 'close'),
  );
  // The HTTP server's own `close` would also cut the idle connections.
  const drained = new Promise((resolve) => Server.prototype.close.call(server, resolve));
  await Promise.race([drained, sleep(DRAIN_MS)]);
}
