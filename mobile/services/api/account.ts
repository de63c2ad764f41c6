import type { AxiosInstance } from 'axios';

export async function deleteAccount(http: AxiosInstance, passcode: string): Promise<void> {
  await http.delete('/account', { data: { passcode } });
}
