import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';

import { tooOften } from '../http/errors';
import type { Task, TaskInput, TaskName, TaskReply, TaskResult } from '../uploads/file-tasks';

/**
 * Opens photos, PDFs and spreadsheets one at a time, so that no request waits for them and their
 * memory never adds up. It is a process, because a thread's memory would stay with the server.
 */
export interface FileWorker {
  /** Gives `too_heavy` for a file that takes more memory or time than a task may. */
  run: <Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ) => Promise<TaskResult<Name> | 'too_heavy'>;
}

const MAX_TASK_MS = 60_000;
const IDLE_MS = 30_000;
const MAX_UNFINISHED_TASKS = 32;
const RETRY_AFTER_MS = 5_000;

/** Starts the work when all that was queued before it has ended. */
type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    // The result is dropped here, or the last workbook would stay in memory.
    last = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}

function start(entry: URL): ChildProcess {
  const worker = fork(entry, {
    // A small heap is tidied early.
    execArgv: ['--max-old-space-size=256', '--max-semi-space-size=4'],
    // None of the server's secrets, and sharp's remedy for memory that fragments on Linux.
    env: { MALLOC_ARENA_MAX: '2' },
    serialization: 'advanced',
  });
  // An idle worker does not hold up the server's exit, and ends with it.
  worker.unref();
  worker.channel?.unref();
  return worker;
}

/** Null if the worker was killed: here for its time, or by its own watchdog for its memory. */
function ask<Name extends TaskName>(
  worker: ChildProcess,
  task: Task<Name>,
): Promise<TaskReply<Name> | null> {
  const deadline = setTimeout(() => worker.kill('SIGKILL'), MAX_TASK_MS);
  return new Promise<TaskReply<Name> | null>((resolve, reject) => {
    worker.on('message', resolve);
    worker.on('error', reject);
    worker.on('exit', (_code, signal) => {
      if (signal === 'SIGKILL') resolve(null);
      else reject(new Error(`The file worker ended during ${task.name}`));
    });
    worker.send(task);
  }).finally(() => {
    clearTimeout(deadline);
    for (const event of ['message', 'error', 'exit']) worker.removeAllListeners(event);
  });
}

/** `entry` is worker.ts in a form that Node runs. The process starts on demand and ends when idle. */
export function createFileWorker(entry: URL): FileWorker {
  let worker: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let unfinishedTasks = 0;
  const atTheWorker = createQueue();
  const queuesByKind: Partial<Record<TaskName, Queue>> = {};

  function retire(): void {
    worker?.kill();
    worker = undefined;
  }

  async function perform<Name extends TaskName>(
    task: Task<Name>,
  ): Promise<TaskResult<Name> | 'too_heavy'> {
    clearTimeout(idleTimer);
    const usedWorker = worker?.connected ? worker : undefined;
    worker = usedWorker ?? start(entry);
    const reply = await ask(worker, task);
    // What earlier files left in memory must not decide this one's fate, so it gets a fresh worker.
    const deservesRetry = usedWorker?.killed === false;
    if (!reply || reply.hasGrown) retire();
    else idleTimer = setTimeout(retire, IDLE_MS).unref();
    if (reply) return reply.result;
    return deservesRetry ? perform(task) : 'too_heavy';
  }

  return {
    run(name, input) {
      if (unfinishedTasks >= MAX_UNFINISHED_TASKS) {
        const message = 'Too many files are waiting to be read.';
        return Promise.reject(tooOften('too_many_files', message, RETRY_AFTER_MS));
      }
      unfinishedTasks += 1;
      // Only the first task of each kind queues at the worker, so a photo passes a pile of PDFs.
      const amongItsKind = (queuesByKind[name] ??= createQueue());
      const result = amongItsKind(() => atTheWorker(() => perform({ name, input })));
      return result.finally(() => (unfinishedTasks -= 1));
    },
  };
}
