import { setTimeout as sleep } from 'node:timers/promises';

import { purgeDeletedShops } from './accounts/purge-deleted-shops';
import { purgeSignInRecords } from './accounts/purge-sign-in-records';
import type { Context } from './context';
import { checkDueDeliveries } from './deliveries/check-due-deliveries';
import { purgeQuotes } from './deliveries/purge-quotes';
import { purgeTakenEdits } from './edits/purge-taken-edits';
import { purgeImages } from './images/purge-images';
import { purgeNotifications } from './notifications/purge-notifications';
import { remindOwners } from './orders/remind-owners';
import { purgePrintFiles } from './printing/purge-print-files';
import { indexHours } from './shops/index-hours';

/** The due rows are a task's only state, so any number of servers can run it at once. */
interface Task {
  run: (context: Context) => Promise<void>;
  everySeconds: number;
}

export const timedTasks: Task[] = [
  { run: checkDueDeliveries, everySeconds: 5 },
  { run: remindOwners, everySeconds: 10 },
  { run: indexHours, everySeconds: 30 },
  { run: purgeSignInRecords, everySeconds: 600 },
  { run: purgeQuotes, everySeconds: 600 },
  { run: purgeNotifications, everySeconds: 600 },
  { run: purgeTakenEdits, everySeconds: 600 },
  { run: purgeImages, everySeconds: 600 },
  { run: purgePrintFiles, everySeconds: 600 },
  { run: purgeDeletedShops, everySeconds: 600 },
];

async function repeat(
  { run, everySeconds }: Task,
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await run(context).catch((error: unknown) =>
      context.log.error({ err: error, task: run.name }, 'timed work failed'),
    );
    // Stopping rejects the sleep, which only has to end the wait.
    await sleep(everySeconds * 1_000, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the schedule and waits for the work in hand. */
export function scheduleTimedWork(context: Context): () => Promise<void> {
  const stopping = new AbortController();
  const running = Promise.all(timedTasks.map((task) => repeat(task, context, stopping.signal)));
  return async () => {
    stopping.abort();
    await running;
  };
}
