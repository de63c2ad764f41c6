import type { AxiosInstance } from 'axios';

export async function deleteAccount(http: AxiosInstance, passcode: string): Promise<void> {
  await http.delete('/account', { data: { passcode } });
}

export async function isAccountDeleted(http: AxiosInstance, shopId?: string): Promise<boolean> {
  const params = { shopId };
  return (await http.get<{ deleted: boolean }>('/account/deletion', { params })).data.deleted;
}
