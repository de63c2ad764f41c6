import { useStore } from 'zustand';

import { useServices } from '../contexts/services';
import type { SessionActions } from '../services/session-lifecycle';

interface Session extends Pick<SessionActions, 'begin' | 'signOut'> {
  signedIn: boolean;
  /** The server, and not the seller, ended the last session. */
  expired: boolean;
}

export function useSession(): Session {
  const { session, begin, signOut } = useServices();
  const { account, expired } = useStore(session);
  return { signedIn: account !== null, expired, begin, signOut };
}

export function useShopId(): string | undefined {
  return useStore(useServices().session, ({ account }) => account?.shop.id);
}
