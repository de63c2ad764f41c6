import { randomUUID } from 'node:crypto';

import type { Language } from '@warraq/domain/language';
import type { Pin } from '@warraq/domain/pin';
import type { SignedIn } from '@warraq/domain/shop';
import type {
  DatePickerProps,
  Device,
  MovableMapProps,
  TimePickerProps,
} from '@warraq/mobile/device/device';
import { createDisk } from '@warraq/mobile/stores/disk';
import { loadSavedAccount } from '@warraq/mobile/services/saved-account';
import type { Settings } from '@warraq/mobile/services/settings';
import { loadPreferences } from '@warraq/mobile/stores/preferences';
import type { Preferences } from '@warraq/mobile/stores/preferences';
import { useEffect } from 'react';

import { createAndroidStorage } from './android-storage';
import { createFakeAlarm, createFakeListener, createFakePush } from './fake-alerts';
import { createFakeFiles, createFakePhotos } from './fake-files';
import { startNetworkProxy } from './network-proxy';

/** A native view that draws nothing. A test acts on the props of the one mounted last. */
function createFakeView<Props>(name: string) {
  const mounted = new Set<Props>();

  function View(props: Props) {
    useEffect(() => {
      mounted.add(props);
      return () => void mounted.delete(props);
    }, [props]);
    return null;
  }

  function props() {
    const last = [...mounted].at(-1);
    if (!last) throw new Error(`No ${name} is on screen`);
    return last;
  }

  return { View, props };
}

export type FakePhone = Awaited<ReturnType<typeof createFakePhone>>;

/** Everything that outlives a run of the app: the phone's disk, its network and its hardware. */
export async function createFakePhone(serverUrl: string, language: Language = 'en') {
  const network = await startNetworkProxy(serverUrl);
  const { disk, storage } = createAndroidStorage();
  const { sound, alarm } = createFakeAlarm();
  const { notifications, push } = createFakePush();
  const { camera, photos } = createFakePhotos();
  const { documents, files } = createFakeFiles();
  const stillMap = createFakeView<{ centre: Pin }>('map preview');
  const movableMap = createFakeView<MovableMapProps>('movable map');
  const timePicker = createFakeView<TimePickerProps>('time picker');
  const datePicker = createFakeView<DatePickerProps>('date picker');
  const keychain = { token: null as string | null };
  const networkWatchers = new Set<(connected: boolean) => void>();
  let airplaneMode = false;
  let wakeLocks = 0;
  const frontWatchers = new Set<(isInFront: boolean) => void>();
  let isInFront = true;
  const { listening, listener } = createFakeListener(() => isInFront);

  const map = {
    location: 'denied' as Awaited<ReturnType<Device['maps']['locate']>> | Promise<Pin>,
    previewCentre: () => stillMap.props().centre,
    focus: () => movableMap.props().focus,
    moveTo: (pin: Pin) => movableMap.props().onMoved(pin),
  };

  const device: Device = {
    storage,
    alarm,
    push,
    listener,
    watchFront(watcher) {
      frontWatchers.add(watcher);
      watcher(isInFront);
      return () => frontWatchers.delete(watcher);
    },
    photos,
    files,
    tokenStore: {
      read: async () => keychain.token,
      save: async (token) => void (keychain.token = token),
      clear: async () => void (keychain.token = null),
    },
    network: {
      watch(listener) {
        networkWatchers.add(listener);
        listener(!airplaneMode);
        return () => networkWatchers.delete(listener);
      },
    },
    maps: { Still: stillMap.View, Movable: movableMap.View, locate: async () => map.location },
    TimePicker: timePicker.View,
    DatePicker: datePicker.View,
    language: () => language,
    newId: randomUUID,
    keepAwake() {
      wakeLocks += 1;
      return () => (wakeLocks -= 1);
    },
  };

  const settings: Settings = {
    serverUrl: network.url,
    supportPhone: '+9647700000000',
    customerAppUrl: 'https://customers.example',
    version: '1.0.0',
  };

  return {
    device,
    settings,
    network,
    disk,
    keychain,
    sound,
    notifications,
    listening,
    camera,
    documents,
    map,
    timePicker: timePicker.props,
    datePicker: datePicker.props,
    isKeptAwake: () => wakeLocks > 0,
    /** False puts another app in front, or turns the screen off. */
    setInFront(next: boolean) {
      isInFront = next;
      frontWatchers.forEach((watcher) => watcher(next));
    },
    setAirplaneMode(on: boolean) {
      airplaneMode = on;
      network.setDown(on);
      networkWatchers.forEach((watcher) => watcher(!on));
    },
    /** Leaves on disk what an earlier sign-in would have. */
    async saveAccount(account: SignedIn) {
      await (await loadSavedAccount(createDisk(storage), device.tokenStore)).save(account);
    },
    async savePreferences(preferences: Partial<Preferences>) {
      (await loadPreferences(createDisk(storage), language)).setState(preferences);
    },
  };
}
