// The entry of the file worker's process, which gateways/file-worker.ts starts.
import { Worker } from 'node:worker_threads';

import { MEGABYTE } from '@warraq/domain/limits';

import { fileTasks } from './uploads/file-tasks';
import type { Task, TaskName, TaskReply } from './uploads/file-tasks';

/** Reading the export of a full menu with the longest texts takes up to 215 MB. */
const MAX_GROWTH_IN_A_TASK = 232 * MEGABYTE;
/** Room for PDFium with the largest PDF beside sharp, so that neither is loaded again for each file. */
const MAX_GROWTH_BETWEEN_TASKS = 144 * MEGABYTE;
/** Only a large spreadsheet leaves more, and the next one's memory would come on top of it. */
const MAX_HEAP_BETWEEN_TASKS = 64 * MEGABYTE;

// A heap limit does not count buffers, and a small PDF can unpack into gigabytes of them.
// A task keeps its own thread busy, so another one watches the memory.
const WATCHDOG = `
  const { workerData: ceiling } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > ceiling) process.kill(process.pid, 'SIGKILL');
  }, 5);
`;

const startingMemory = process.memoryUsage.rss();
new Worker(WATCHDOG, { eval: true, workerData: startingMemory + MAX_GROWTH_IN_A_TASK }).unref();

function hasGrown(): boolean {
  const { rss, heapTotal } = process.memoryUsage();
  return rss > startingMemory + MAX_GROWTH_BETWEEN_TASKS || heapTotal > MAX_HEAP_BETWEEN_TASKS;
}

async function perform<Name extends TaskName>({ name, input }: Task<Name>): Promise<void> {
  const reply: TaskReply<Name> = {
    result: await fileTasks[name](input),
    hasGrown: hasGrown(),
  };
  process.send?.(reply);
}

process.on('message', (task: Task<TaskName>) => void perform(task));
