// For tests that decide when each sync happens.
import { onTestFinished, vi } from 'vitest';

import { runServices } from '../../support/run-services';
import type { Seller } from '../../support/seller';

export function takeOverTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
}

export async function withoutLiveLink(url: string, seller: Seller) {
  const app = await runServices(url);
  app.network.setLiveLinkDown(true);
  await app.signIn(seller);
  await app.syncAfter(app.services.syncNow);
  app.network.requests.length = 0;
  return app;
}
