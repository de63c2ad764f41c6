import type { Language } from '@warraq/domain/language';
import type { SyncState } from '@warraq/domain/sync';
import type { AxiosInstance } from 'axios';

export async function fetchSyncState(
  http: AxiosInstance,
  params: { since?: string; language: Language },
): Promise<SyncState> {
  return (await http.get<SyncState>('/sync', { params })).data;
}
