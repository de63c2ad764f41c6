import type { AxiosInstance } from 'axios';

export async function endSession(http: AxiosInstance): Promise<void> {
  await http.post('/auth/logout', {});
}
