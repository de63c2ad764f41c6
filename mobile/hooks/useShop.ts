import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import type { Shop } from '@warraq/domain/shop';
import { useState } from 'react';

import { useServices } from '../contexts/services';
import { changeShop, resubmitShop } from '../services/api/shop';
import { refresh } from '../services/cache/query-client';
import { shopQuery } from '../services/cache/shop-queries';
import { applyShopEdits } from '../services/edits/optimistic';
import type { OptimisticShop } from '../services/edits/optimistic';
import { waitingEdits } from '../stores/edit-queue';
import { useWaitingEdits } from './useEdits';
import { useShopId } from './useSession';

export function useShop(): OptimisticShop {
  const services = useServices();
  const edits = useWaitingEdits('shop');
  const { data } = useQuery(shopQuery(services));
  // Signing out empties the cache a moment before the screens close.
  const [account] = useState(services.session.getState().account);
  const shop = data ?? account?.shop;
  if (!shop) throw new Error('useShop needs a signed-in shop');
  return applyShopEdits(shop, edits);
}

/** Whether the server has yet to hear of the open switch's position. */
export function useSwitchWaiting(): boolean {
  return useWaitingEdits('shop').some(({ action }) => action === 'switch');
}

export function useResubmitShopOnline(): UseMutationResult<Shop, Error, void> {
  const services = useServices();
  const { http, queryClient, queue } = services;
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
    onSuccess: (shop) => {
      queryClient.setQueryData(shopQuery(services).queryKey, shop);
      // A slow reply may already be older than the review's answer.
      void refresh(queryClient, shopQuery(services));
    },
  });
}
