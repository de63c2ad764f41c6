import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/services';
import { deleteAccount } from '../../services/api/account';
import { isUnsettled } from '../../services/api/request-error';
import { fetchShop } from '../../services/api/shop';

const RECHECK_MS = 2_000;

/** Takes the passcode. Once the account is gone, the phone forgets it too. */
export function useDeleteAccountOnline(
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  const { http, session, forget } = useServices();

  async function finish(): Promise<void> {
    await forget();
    onDeleted();
  }

  // After a lost reply, a 401 is the only sign that the account is gone.
  async function finishIfSessionEnded(): Promise<void> {
    if (session.getState().expired) await finish();
  }

  // A mutation, so that it goes on asking after the screen has closed.
  const { mutate: askUntilAnswered } = useMutation({
    mutationFn: () => fetchShop(http),
    retry: (_failures, error) => isUnsettled(error),
    retryDelay: RECHECK_MS,
    onError: finishIfSessionEnded,
  });

  return useMutation({
    mutationFn: (passcode) => deleteAccount(http, passcode),
    onSuccess: finish,
    onError: (error) => (isUnsettled(error) ? askUntilAnswered() : finishIfSessionEnded()),
  });
}
