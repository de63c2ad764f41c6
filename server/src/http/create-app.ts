import { randomUUID } from 'node:crypto';

import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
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

/** Many clients name a content type on every POST, body or not, and Fastify would refuse that. */
function allowEmptyBodies(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) headers['content-type'] = undefined;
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
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: handleError,
  });
  logRequests(app);
  allowEmptyBodies(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) =>
      tooOften('too_many_requests', 'Too many requests from this address.', ttl),
  });
  return app;
}
