import { readFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';

import { fastify } from 'fastify';
import type { RouteHandlerMethod } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { createS3FileStore } from './s3-file-store';

async function storeAnswering(handler: RouteHandlerMethod) {
  const app = fastify({ forceCloseConnections: true });
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.all('/*', handler);
  const endpoint = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return createS3FileStore({
    endpoint,
    region: 'us-east-1',
    bucket: 'warraq',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  });
}

const path = import.meta.filename;
const SLOW_DOWN = '<Error><Code>SlowDown</Code></Error>';

test('a file that the store asks to slow down is sent again, whole', async () => {
  const bodies: unknown[] = [];
  const store = await storeAnswering(({ body }, reply) =>
    bodies.push(body) === 1 ? reply.status(503).send(SLOW_DOWN) : reply.send(),
  );

  await store.put('print-files/notes', { path });

  expect(bodies.slice(1)).toEqual([await readFile(path)]);
});

test('a file that the store keeps refusing fails', async () => {
  const store = await storeAnswering((_request, reply) => reply.status(503).send(SLOW_DOWN));

  await expect(store.put('print-files/notes', { path })).rejects.toMatchObject({
    name: 'SlowDown',
  });
});

test('a hundred slow downloads leave room for another', async () => {
  const store = await storeAnswering((_request, reply) => {
    const unfinished = new PassThrough();
    unfinished.write('%PDF');
    return reply.header('content-length', 1_000).send(unfinished);
  });
  await Promise.all(Array.from({ length: 100 }, () => store.get('print-files/notes')));

  expect(await store.get('images/cover.jpg')).toMatchObject({ size: 1_000 });
});
