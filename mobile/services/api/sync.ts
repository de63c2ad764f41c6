import type { SyncState } from '@warraq/domain/sync';
import type { AxiosInstance } from 'axios';

export async function fetchSyncState(http: AxiosInstance, since?: string): Promise<SyncState> {
  return (await http.get<SyncState>('/sync', { params: { since } })).data;
}
