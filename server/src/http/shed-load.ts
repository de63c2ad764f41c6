import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Backlog } from '../backlog';
import { overloaded } from './errors';

type BacklogSize = Pick<Backlog, 'length' | 'longestWaitMs'>;

/** A request is refused once the backlog passes either of its limits. */
const backlogLimits = {
  customerRead: { length: 300, longestWaitMs: 500 },
  customerWrite: { length: 600, longestWaitMs: 1_000 },
  other: { length: 1_200, longestWaitMs: 2_000 },
} satisfies Record<string, BacklogSize>;

// A long wait in a queue this short is a hiccup, which refusing requests would not cure.
const SHORT_QUEUE = 100;

function limitFor({ method, routeOptions }: FastifyRequest): BacklogSize {
  if (routeOptions.config.access !== 'customer') return backlogLimits.other;
  return method === 'GET' ? backlogLimits.customerRead : backlogLimits.customerWrite;
}

function isTooBusyFor(request: FastifyRequest, backlog: BacklogSize): boolean {
  if (backlog.length <= SHORT_QUEUE || request.routeOptions.url === '/health') return false;
  const limit = limitFor(request);
  return backlog.length > limit.length || backlog.longestWaitMs > limit.longestWaitMs;
}

/** Refuses at once what would otherwise be done after its sender had given up. */
export function shedLoad(app: FastifyInstance, backlog: BacklogSize): void {
  // Made once and not thrown, since a stack trace for each would add to the load.
  const { status, headers, body } = overloaded();
  app.addHook('onRequest', (request, reply, done) => {
    if (isTooBusyFor(request, backlog)) void reply.status(status).headers(headers).send(body);
    else done();
  });
}
