import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../contexts/services';
import { resubmitShop } from '../services/api/shop';
import { refresh } from '../services/cache/query-client';
import { shopQuery } from '../services/cache/shop-queries';
import { applyShopEdits } from '../services/edits/optimistic';
import type { OptimisticShop } from '../services/edits/optimistic';
import { outcomeOfEdits } from '../services/edits/outcome';
import type { Outcome } from '../services/edits/outcome';
import { useShownEdits, useWaitingEdits } from './useEdits';

export function useShop(): OptimisticShop {
  const services = useServices();
  const edits = useShownEdits('shop');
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

/** The review must see the corrections, so it resubmits only if their outcome is `saved`. */
export function useResubmitShopOnline(): UseMutationResult<Outcome, Error, void> {
  const services = useServices();
  const { http, queryClient } = services;
  return useMutation({
    async mutationFn() {
      const corrections = await outcomeOfEdits(services, 'shop');
      if (corrections !== 'saved') return corrections;
      queryClient.setQueryData(shopQuery(services).queryKey, await resubmitShop(http));
      // A slow reply may already be older than the review's answer.
      void refresh(queryClient, shopQuery(services));
      return corrections;
    },
  });
}
