import type { PermissionState } from '@warraq/mobile/device/device';
import type { LocalAlerts } from '@warraq/mobile/device/local-alerts';

import { previewKeys } from './preview-keys';

function storedState(): PermissionState {
  const stored = localStorage.getItem(previewKeys.notifications);
  return stored === 'askable' || stored === 'denied' ? stored : 'granted';
}

/** Asks nothing of the browser, and writes each alert to its console. */
export const localAlerts: LocalAlerts = {
  permissionState: () => Promise.resolve(storedState()),

  requestPermission() {
    if (storedState() === 'askable') localStorage.removeItem(previewKeys.notifications);
    return Promise.resolve(storedState());
  },

  showAlert: (alert) => console.info('A phone would show this notification:', alert),
  nameAlerts: () => undefined,
  clearAlerts: () => undefined,
  onAlertOpened: () => () => undefined,
  onAlertSilenced: () => () => undefined,
};
