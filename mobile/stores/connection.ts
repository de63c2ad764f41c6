import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

/** Offline when the phone has no network or the server could not serve the last request. */
export type ConnectionStore = StoreApi<'online' | 'offline'>;

export function createConnectionStore(): ConnectionStore {
  return createStore<'online' | 'offline'>(() => 'online');
}
