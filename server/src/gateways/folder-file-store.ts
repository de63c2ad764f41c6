import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import PQueue from 'p-queue';

import type { FileStore } from './file-store';

const STEP_BYTES = 256 * 1024;
const APPEND_AND_FLUSH = 'as';

// A copy keeps one of Node's four threads waiting for the disk. The smallest goes first.
const copies = new PQueue({ concurrency: 1 });

/** Flushes each step, since flushing a whole file would stall a database on the same disk. */
async function copyInSteps(source: string, target: string): Promise<void> {
  const { size } = await stat(source);
  const copy = (): Promise<void> =>
    pipeline(
      createReadStream(source, { highWaterMark: STEP_BYTES }),
      createWriteStream(target, { flags: APPEND_AND_FLUSH }),
    );
  await copies.add(copy, { priority: -size });
}

function isMissingFile(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

export function createFolderFileStore(folder: string): FileStore {
  const root = path.resolve(folder);

  function pathOf(key: string): string {
    const file = path.join(root, key);
    if (!file.startsWith(root + path.sep)) throw new Error('A file key must stay in the folder');
    return file;
  }

  return {
    async put(key, content) {
      const file = pathOf(key);
      // Written beside the file and then renamed, so that a power cut leaves no half of one.
      const draft = `${file}.${randomUUID()}.part`;
      await mkdir(path.dirname(file), { recursive: true });
      try {
        if ('path' in content) await copyInSteps(content.path, draft);
        else await writeFile(draft, content, { flush: true });
        await rename(draft, file);
      } finally {
        await rm(draft, { force: true });
      }
    },

    async get(key) {
      try {
        const file = await open(pathOf(key));
        const { size } = await file.stat();
        return { stream: file.createReadStream(), size };
      } catch (error) {
        if (isMissingFile(error)) return null;
        throw error;
      }
    },

    async remove(key) {
      await rm(pathOf(key), { force: true });
    },
  };
}
