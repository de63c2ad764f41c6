import type { SignIn } from '@warraq/domain/accounts';
import type { SignedIn } from '@warraq/domain/shop';
import type { AxiosInstance } from 'axios';
import { useRef } from 'react';

import { useServices } from '../../contexts/services';
import { useSession } from '../../hooks/useSession';
import { signIn } from '../../services/api/auth';
import { isUnsettled } from '../../services/api/request-error';

/**
 * Trades an SMS code for a session. A code works once, so after a lost reply it may be
 * spent already; the phone and passcode just chosen then sign in instead.
 */
export function useRedeemCode<Request extends SignIn>(
  redeem: (http: AxiosInstance, request: Request) => Promise<SignedIn>,
): (request: Request) => Promise<void> {
  const { http } = useServices();
  const { begin } = useSession();
  const replyWasLost = useRef(false);

  async function recover(request: Request, error: unknown): Promise<SignedIn> {
    if (isUnsettled(error)) replyWasLost.current = true;
    const signedIn = replyWasLost.current && (await signIn(http, request).catch(() => null));
    if (!signedIn) throw error;
    return signedIn;
  }

  return async (request) => {
    await begin(await redeem(http, request).catch((error: unknown) => recover(request, error)));
  };
}
