import AsyncStorage from '@react-native-async-storage/async-storage';
import type {
  BackgroundListener,
  Device,
  Maps,
  Network,
  TokenStore,
} from '@warraq/mobile/device/device';
import { watchFront } from '@warraq/mobile/device/front';
import { keepAwake } from '@warraq/mobile/device/keep-awake';
import { createLiveLink } from '@warraq/mobile/device/live-link';
import { phoneLanguage } from '@warraq/mobile/device/phone-language';

import { exposeFakePush } from '../fake-push';
import { createAlarm } from './alarm';
import { DraggableMap } from './DraggableMap';
import { DrawnMap } from './DrawnMap';
import { files } from './files';
import { localAlerts } from './local-alerts';
import { photos } from './photos';
import { DatePicker, TimePicker } from './Pickers';
import { previewKeys } from './preview-keys';

const MUTANABBI_STREET = { lat: 33.3402, lng: 44.3889 };

const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(previewKeys.token),
  save: (token) => AsyncStorage.setItem(previewKeys.token, token),
  clear: () => AsyncStorage.removeItem(previewKeys.token),
};

const network: Network = {
  watch(listener) {
    const report = (): void => listener(navigator.onLine);
    const watching = new AbortController();
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

const locate: Maps['locate'] = () => {
  const denied = localStorage.getItem(previewKeys.cameraAndLocation) === 'denied';
  return Promise.resolve(denied ? 'denied' : MUTANABBI_STREET);
};

/** A page goes on running behind other tabs, so there is nothing to start. */
const listener: BackgroundListener = {
  start: () => Promise.resolve('started'),
  stop: () => undefined,
  isBatteryLimited: () =>
    Promise.resolve(localStorage.getItem(previewKeys.listening) === 'limited'),
};

/** Stand-ins for the parts of a phone that a browser lacks. */
export function createBrowserDevice(): Device {
  return {
    storage: AsyncStorage,
    tokenStore,
    network,
    maps: { Still: DrawnMap, Movable: DraggableMap, locate },
    photos,
    files,
    TimePicker,
    DatePicker,
    alarm: createAlarm(),
    push: exposeFakePush({ ...createLiveLink(), ...localAlerts }),
    listener: localStorage.getItem(previewKeys.listening) === 'none' ? null : listener,
    watchFront,
    language: phoneLanguage,
    newId: () => crypto.randomUUID(),
    keepAwake,
  };
}
