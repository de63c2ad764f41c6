import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { forAnyone } from '@warraq/server/http/guard';
import type { ApiKeys } from '@warraq/server/http/guard';
import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

import { samplePdf } from '../samples/sample-pdf';

async function bundlePageScript(keys: ApiKeys): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('page/main.ts', import.meta.url))],
    define: { API_KEYS: JSON.stringify(keys) },
    bundle: true,
    format: 'esm',
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** The page at /dev that plays the customer, the back office and the driver. */
export function addConsole(app: FastifyInstance, keys: ApiKeys): void {
  app.get('/dev', forAnyone, async (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(await readFile(new URL('page/index.html', import.meta.url))),
  );
  app.get('/dev/console.js', forAnyone, async (_request, reply) =>
    reply.type('text/javascript').send(await bundlePageScript(keys)),
  );
  app.get('/dev/sample.pdf', forAnyone, async (_request, reply) =>
    reply.type('application/pdf').send(await samplePdf(12)),
  );
}
