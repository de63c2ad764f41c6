import type { FastifyError, FastifyInstance, FastifyLoggerOptions } from 'fastify';

export type LogSettings = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** Leaves out the error's message, which can quote a row, an address or a request. */
function describeError(error: FastifyError): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, message: error.code, stack: frames.join('\n') };
}

export function loggerOptions(settings: LogSettings): FastifyLoggerOptions {
  return { ...settings, serializers: { err: describeError } };
}

/** One line a request. It names the route's pattern, since a query string can hold a name or phone. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
}
