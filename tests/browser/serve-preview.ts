import assert from 'node:assert';
import { once } from 'node:events';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { repository, runExpo } from '../support/expo';

const exported = join(repository, 'dev/app/dist');
const exportedPage = join(exported, 'index.html');

const SOURCES = ['mobile', 'domain', 'dev/app'];
const GENERATED = /^(node_modules|dist|android|ios|\..*|.*\.tsbuildinfo)$/;

function lastChangeIn(folder: string): number {
  const changes = readdirSync(folder)
    .filter((name) => !GENERATED.test(name))
    .map((name) => join(folder, name))
    .flatMap((path) => {
      const entry = statSync(path);
      return entry.isDirectory() ? [entry.mtimeMs, lastChangeIn(path)] : entry.mtimeMs;
    });
  return Math.max(...changes);
}

function isExportCurrent() {
  const exportedAt = statSync(exportedPage, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return SOURCES.every((folder) => lastChangeIn(join(repository, folder)) < exportedAt);
}

async function exportPreview() {
  console.log('Exporting the browser preview…');
  const startedAt = new Date();
  await runExpo('dev/app', ['export', '--platform', 'web', '--no-minify']);
  // So that a file saved during the export counts as newer.
  utimesSync(exportedPage, startedAt, startedAt);
}

/** Serves the browser preview at PREVIEW_URL, unless that already names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;
  if (!isExportCurrent()) await exportPreview();

  const server = createServer(sirv(exported, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  assert(address instanceof Object);
  process.env.PREVIEW_URL = `http://127.0.0.1:${address.port}`;
  return () => server.close();
}
