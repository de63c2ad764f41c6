import type { SignedIn } from '@warraq/domain/shop';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

interface SessionState {
  /** Its shop is as it was at sign-in; the query cache has the current one. */
  account: SignedIn | null;
  /** The server, and not the seller, ended the last session. */
  expired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(account: SignedIn | null): SessionStore {
  return createStore<SessionState>(() => ({ account, expired: false }));
}

/** For a 401. One that answers an earlier session's request changes nothing. */
export function expireSession(session: SessionStore, token: string | undefined): void {
  const { account } = session.getState();
  if (account && account.token === token) session.setState({ account: null, expired: true });
}
