import type { Language } from '@warraq/domain/language';
import type { SyncState } from '@warraq/domain/sync';
import type { AxiosInstance } from 'axios';

/** Given the `last` reply, it downloads nothing if there is no change, and repeats that reply. */
export async function fetchSyncState(
  http: AxiosInstance,
  params: { since?: string; language: Language },
  last: SyncState | null,
): Promise<SyncState> {
  const ifChanged = last ? true : undefined;
  const { status, data } = await http.get<SyncState>('/sync', { params: { ...params, ifChanged } });
  if (!last || status !== 204) return data;
  return { ...last, changes: [], orders: [], deliveries: [], notifications: [] };
}
