import type { Language } from '@warraq/domain/language';
import type { SignedIn } from '@warraq/domain/shop';
import type { PermissionState } from '@warraq/mobile/device/device';

import { previewKeys } from './app-modules';

export interface PhoneState {
  /** The seller who is signed in. */
  as?: SignedIn;
  notifications?: PermissionState;
  cameraAndLocation?: 'granted' | 'denied';
  listening?: 'limited' | 'none';
  /** False shows the notice that a seller sees once, at approval. */
  alertsNoticeSeen?: boolean;
}

const saved = (row: unknown) => JSON.stringify({ version: 1, row });

/** What the preview must find in localStorage to start in this state. */
export function storedState(state: PhoneState, language: Language, serverUrl: string) {
  const { as: seller, notifications, cameraAndLocation, alertsNoticeSeen = true } = state;
  return {
    [previewKeys.serverUrl]: serverUrl,
    [previewKeys.notifications]: notifications ?? 'granted',
    [previewKeys.cameraAndLocation]: cameraAndLocation ?? 'granted',
    [previewKeys.listening]: state.listening ?? 'unlimited',
    'preferences/current': saved({ language, alertsNoticeSeen }),
    ...(seller && { [previewKeys.token]: seller.token, 'session/shop': saved(seller.shop) }),
  };
}
