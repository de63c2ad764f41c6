import { createFileWorker } from '@warraq/server/gateways/file-worker';
import type { FileWorker } from '@warraq/server/gateways/file-worker';

/** The real file worker, run from its TypeScript source. */
export function createDevFileWorker(): FileWorker {
  return createFileWorker(new URL('./file-worker-entry.mjs', import.meta.url));
}
