import { setImmediate as endOfTurn } from 'node:timers/promises';

import PQueue from 'p-queue';

import { overloaded } from './errors';

const turns = new PQueue({ concurrency: 1 });
const MOST_WAITING = 1_000;

/** Lets one request go on in each turn of the event loop, so that a burst of them delays no order. */
export async function onePerTurn(): Promise<void> {
  if (turns.size >= MOST_WAITING) throw overloaded();
  await turns.add(() => endOfTurn());
}
