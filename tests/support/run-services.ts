import type { SignedIn } from '@warraq/domain/shop';
import {
  cached,
  countsQuery,
  productsQuery,
  sectionsQuery,
  shopQuery,
} from '@warraq/mobile/services/cache/shop-queries';
import {
  applyProductEdits,
  applySectionEdits,
  applyShopEdits,
  shownEdits,
} from '@warraq/mobile/services/edits/optimistic';
import { hasWaitingEdit } from '@warraq/mobile/services/edits/unsaved-edits';
import { startServices } from '@warraq/mobile/services/start-services';
import { waitingEdits } from '@warraq/mobile/stores/edit-queue';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';

import { createFakePhone } from './phone/fake-phone';
import { NO_WORK, unfinishedWork } from './unfinished-work';

export type RunningApp = Awaited<ReturnType<typeof runServices>>;

/** The app without its screens, on a new fake phone, for Vitest. A test may run several. */
export async function runServices(serverUrl: string, seller?: SignedIn) {
  const phone = await createFakePhone(serverUrl);
  let services = await startServices(phone.device, phone.settings);

  const shopId = () => services.session.getState().account?.shop.id;
  const waiting = () => waitingEdits(services.queue.getState(), shopId());
  const shown = () => shownEdits(services.queue.getState().entries, shopId());

  /** Waits until the first sync is in, every edit is in the cache and nothing is being fetched. */
  async function settled() {
    await expect.poll(() => unfinishedWork(services)).toEqual(NO_WORK);
  }

  /** Waits for the sync that `cause` leads to, and for what it refetches. */
  async function syncAfter(cause: () => void) {
    // Every sync writes the counts.
    const syncs = () => services.queryClient.getQueryState(countsQuery.queryKey)?.dataUpdateCount;
    const before = syncs();
    cause();
    await expect.poll(syncs).not.toBe(before);
    await settled();
  }

  async function signIn({ token, shop }: SignedIn) {
    await services.begin({ token, shop });
    await settled();
  }

  /** `whileClosed` runs after the last write of the old run. */
  async function restart(whileClosed?: () => unknown) {
    services.stop();
    await setImmediate();
    await whileClosed?.();
    services = await startServices(phone.device, phone.settings);
  }

  onTestFinished(async () => {
    services.stop();
    await phone.network.close();
  });
  if (seller) await signIn(seller);

  return {
    ...phone,
    get services() {
      return services;
    },
    get edits() {
      return services.edits;
    },
    signIn,
    restart,
    settled,
    syncAfter,
    orders: () => cached(services, ({ orders }) => orders.query)?.items ?? [],
    deliveries: () => cached(services, ({ deliveries }) => deliveries.query)?.items ?? [],
    waiting,
    isMarkedWaiting: (id: string) => hasWaitingEdit(services.queue.getState().entries, id),
    refused: () => services.queue.getState().entries.filter(({ refusal }) => refusal),
    shop: () => applyShopEdits(cached(services, shopQuery)!, shown()),
    sections: () => applySectionEdits(cached(services, sectionsQuery) ?? [], shown()),
    products: () => applyProductEdits(cached(services, productsQuery)?.items ?? [], shown()),
  };
}
