import PQueue from 'p-queue';

import { overloaded } from '../http/errors';

// Half of the four threads that Node also needs for files, compression and name look-ups.
const turns = new PQueue({ concurrency: 2 });
// The last of these gets its turn before a phone gives up.
const MOST_WAITING = 500;

/** Runs work that hashes a passcode. It waits here, so that it holds no connection meanwhile. */
export async function inHashingTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (turns.size >= MOST_WAITING) throw overloaded();
  return turns.add(work);
}
