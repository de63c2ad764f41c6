import { randomUUID } from 'node:crypto';

import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { ANSWER_HEADER } from '@warraq/domain/api';
import { limits } from '@warraq/domain/limits';
import { fastify, LogController } from 'fastify';
import type { FastifyInstance } from 'fastify';

import { handleError } from './error-handler';
import { notFound, tooOften } from './errors';
import { loggerOptions, logRequests } from './logging';
import type { LogSettings } from './logging';

export interface HttpSettings {
  log: LogSettings;
  /** The proxies, as addresses or ranges, whose X-Forwarded-For is believed. */
  trustedProxies: string[];
}

const SLOWEST_UPLOAD_MS = 5 * 60_000;
// Up to the size of a full page, streaming an answer to another thread costs more than it saves.
const COMPRESS_IN_PLACE_BYTES = 128 * 1024;

/** Many clients name a content type on every POST, body or not, and Fastify would refuse that. */
function allowEmptyBodies(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) headers['content-type'] = undefined;
    done();
  });
}

function addCommonHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    void reply.headers({
      [ANSWER_HEADER]: '1',
      'x-request-id': request.id,
      // A phone's HTTP cache would keep customers' details after sign-out. A route may allow more.
      'cache-control': 'no-store',
    });
    done();
  });
}

/** Fastify closes only the connections that are idle when it starts to close, and waits for the rest. */
function closeConnectionsAsTheyFinish(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onResponse', (_request, _reply, done) => {
    if (isClosing) app.server.closeIdleConnections();
    done();
  });
}

/** Fastify with everything that is the same for every route. */
export async function createApp({ log, trustedProxies }: HttpSettings): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: limits.jsonBytes,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: handleError,
  });
  logRequests(app);
  allowEmptyBodies(app);
  addCommonHeaders(app);
  closeConnectionsAsTheyFinish(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: COMPRESS_IN_PLACE_BYTES,
  });
  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) =>
      tooOften('too_many_requests', 'Too many requests from this address.', ttl),
  });
  return app;
}
