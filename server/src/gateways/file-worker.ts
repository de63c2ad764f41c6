import { Piscina } from 'piscina';

import { oneAtATime } from '../uploads/one-at-a-time';
import type * as tasks from '../worker';

type Tasks = typeof tasks;

/** Reads and writes PDFs and spreadsheets on another thread, so that no request waits for them. */
export interface FileWorker {
  /** Gives `too_heavy` for a file that takes more memory or time than any honest one does. */
  run: <Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ) => Promise<Awaited<ReturnType<Tasks[Name]>> | 'too_heavy'>;
}

const MAX_HEAP_MB = 192;
const MAX_GROWTH_BYTES = 256 * 1024 * 1024;
const MAX_TASK_MS = 30_000;
const WATCH_EVERY_MS = 10;
const IDLE_MS = 30_000;

/**
 * A thread's heap limit does not count buffers, and a small PDF can unpack into gigabytes of them.
 * So the memory of the whole process is watched while a task runs.
 */
function watchTask(): { overrun: AbortSignal; stop: () => void } {
  const controller = new AbortController();
  const ceiling = process.memoryUsage.rss() + MAX_GROWTH_BYTES;
  const deadline = performance.now() + MAX_TASK_MS;
  const timer = setInterval(() => {
    if (process.memoryUsage.rss() > ceiling || performance.now() > deadline) controller.abort();
  }, WATCH_EVERY_MS);
  return { overrun: controller.signal, stop: () => clearInterval(timer) };
}

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** `entry` is worker.ts in a form that Node runs. The thread starts on demand and ends when idle. */
export function createFileWorker(entry: URL): FileWorker {
  // Piscina has one result type for all tasks. `FileWorker` gives each task its own.
  const pool = new Piscina<unknown, never>({
    filename: entry.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  const inTurn = oneAtATime();

  return {
    run: (name, input) =>
      inTurn(async () => {
        const { overrun, stop } = watchTask();
        try {
          return await pool.run(input, { name, signal: overrun });
        } catch (error) {
          if (overrun.aborted || isOutOfMemory(error)) return 'too_heavy' as const;
          throw error;
        } finally {
          stop();
        }
      }),
  };
}
