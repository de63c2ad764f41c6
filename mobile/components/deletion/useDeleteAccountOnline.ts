import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../contexts/services';
import { useShopId } from '../../hooks/useSession';
import { deleteAccount, isAccountDeleted } from '../../services/api/account';
import { hasCode, isUnsettled } from '../../services/api/request-error';

const RECHECK_MS = 2_000;

/** Takes the passcode. Once the account is gone, the phone forgets it too. */
export function useDeleteAccountOnline(
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  const { http, session, forget } = useServices();
  // The session may end before the answer comes.
  const [shopId] = useState(useShopId());

  async function finish(): Promise<void> {
    await forget();
    onDeleted();
  }

  // A lost reply or a 401 proves nothing: a reset passcode also ends the session. This is a
  // mutation, so that it goes on asking after the screen has closed.
  const { mutate: askWhetherDeleted } = useMutation({
    mutationFn: () => isAccountDeleted(http, shopId),
    retry: (_failures, error) => isUnsettled(error),
    retryDelay: RECHECK_MS,
    async onSuccess(isDeleted) {
      const signedInShopId = session.getState().account?.shop.id ?? shopId;
      if (isDeleted && signedInShopId === shopId) await finish();
    },
  });

  return useMutation({
    mutationFn: (passcode) => deleteAccount(http, passcode),
    onSuccess: finish,
    onError(error) {
      if (isUnsettled(error) || hasCode(error, 'unauthorized')) askWhetherDeleted();
    },
  });
}
