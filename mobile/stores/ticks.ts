import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Disk } from './disk';

/** How many of each line, by its index, the seller has put in the bag. */
export type OrderTicks = Record<number, number>;

/** By order id. Ticks never leave this phone. */
export type TicksStore = StoreApi<Record<string, OrderTicks>>;

export async function loadTicks(disk: Disk): Promise<TicksStore> {
  const table = await disk.openTable<OrderTicks>('ticks', 1);
  const ticks: TicksStore = createStore(() => Object.fromEntries(table.rows));
  ticks.subscribe((byOrder) => void table.save(Object.entries(byOrder)));
  return ticks;
}
