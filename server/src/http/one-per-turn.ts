import { setImmediate as endOfTurn } from 'node:timers/promises';

import PQueue from 'p-queue';

import { overloaded } from './errors';

const turns = new PQueue({ concurrency: 1 });
const MOST_WAITING = 1_000;

/** A hook that lets one request go on in each turn of the event loop, so that others pass a crowd. */
export async function onePerTurn(): Promise<void> {
  if (turns.size >= MOST_WAITING) throw overloaded();
  await turns.add(() => endOfTurn());
}
