import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { FileStore } from './file-store';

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
        const source = 'path' in content ? createReadStream(content.path) : [content];
        await pipeline(source, createWriteStream(draft, { flush: true }));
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
