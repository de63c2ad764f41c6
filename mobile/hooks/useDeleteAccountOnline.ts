import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../contexts/services';
import { deleteAccount } from '../services/api/account';
import { useSession } from './useSession';

/** Takes the passcode. Once the account is gone, the phone forgets it too. */
export function useDeleteAccountOnline(): UseMutationResult<void, Error, string> {
  const { http } = useServices();
  const { forget } = useSession();
  return useMutation({
    mutationFn: (passcode) => deleteAccount(http, passcode),
    onSuccess: forget,
  });
}
