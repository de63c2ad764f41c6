import { createFileWorker } from '@warraq/server/gateways/file-worker';

/** The real file worker, run from its TypeScript source. It is slow to start, so servers share it. */
export const devFileWorker = createFileWorker(new URL('./file-worker-entry.mjs', import.meta.url));
