import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import type { Shop } from '@warraq/domain/shop';
import { useState } from 'react';

import { useServices } from '../contexts/services';
import { changeShop, resubmitShop } from '../services/api/shop';
import { shopQuery } from '../services/cache/shop-queries';
import { showShop } from '../services/edits/shown';
import type { ShownShop } from '../services/edits/shown';
import { storeReply } from '../services/query-client';
import { queryKeys } from '../services/query-keys';
import { waitingEdits } from '../stores/edit-queue';
import { useWaitingEdits } from './useEdits';
import { useShopId } from './useSession';

export function useShop(): ShownShop {
  const services = useServices();
  const edits = useWaitingEdits('shop');
  const { data } = useQuery(shopQuery(services));
  // Signing out empties the cache a moment before the screens close.
  const [account] = useState(services.session.getState().account);
  const shop = data ?? account?.shop;
  if (!shop) throw new Error('useShop needs a signed-in shop');
  return showShop(shop, edits);
}

/** Whether the server has yet to hear of the open switch's position. */
export function useSwitchWaiting(): boolean {
  return useWaitingEdits('shop').some(({ action }) => action === 'switch');
}

export function useResubmitShopOnline(): UseMutationResult<Shop, Error, void> {
  const { http, queryClient, queue } = useServices();
  const shopId = useShopId();
  return useMutation({
    mutationFn: async () => {
      // The review must see the corrections, which may be waiting behind photos.
      for (const edit of waitingEdits(queue.getState(), shopId)) {
        if (edit.resource === 'shop' && edit.action === 'change')
          await changeShop(http, edit.changes);
      }
      return resubmitShop(http);
    },
    onSuccess: (shop) => storeReply(queryClient, queryKeys.shop, shop),
  });
}
