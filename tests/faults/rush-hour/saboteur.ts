import { setTimeout as sleep } from 'node:timers/promises';

import type { CourierMode } from '@warraq/dev-server/courier/company';

import type { Platform } from '../../support/platform';
import type { ProductionServer } from '../../support/production-server';
import type { Random } from '../../support/seeded-random';

const COMPANY_OUTAGE_MS = 400;

/** Returns a function that causes the next fault, once the one before it is over. */
export function createSaboteur(platform: Platform, servers: ProductionServer[], random: Random) {
  async function killAndRestartAServer() {
    const index = random.below(servers.length);
    if (servers[index].hasCrashed()) throw new Error('A server ended by itself');
    await servers[index].stop('SIGKILL');
    servers[index] = await platform.startServer({ PORT: new URL(servers[index].url).port });
  }

  async function upsetTheCompany(mode: CourierMode) {
    platform.courier.company.mode = mode;
    await sleep(COMPANY_OUTAGE_MS);
    platform.courier.company.mode = 'manual';
  }

  const faults = [
    killAndRestartAServer,
    () => upsetTheCompany('book_then_timeout'),
    platform.cutDatabaseConnections,
    () => upsetTheCompany('timeout'),
  ];
  let caused = 0;
  let last = Promise.resolve();

  return function causeNextFault() {
    last = last.then(faults[caused % faults.length]);
    caused += 1;
    return last;
  };
}
