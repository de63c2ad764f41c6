import type { CrashReport } from '@warraq/domain/crash-report';
import type { AxiosInstance } from 'axios';

export async function sendCrashReport(http: AxiosInstance, report: CrashReport): Promise<void> {
  // Without the token, so that nothing ties a report to a shop.
  await http.post('/crash-reports', report, { headers: { Authorization: false } });
}
