import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createAlarm } from './alarm';
import { alertChannels } from './alert-channels';
import type { Device } from './device';
import { createFiles } from './files';
import { watchFront } from './front';
import { keepAwake } from './keep-awake';
import { createListener } from './listener';
import { createLiveLink } from './live-link';
import { createLocalAlerts } from './local-alerts';
import { locate } from './locate';
import { MovableMap } from './MovableMap';
import { network } from './network';
import { phoneLanguage } from './phone-language';
import { photos } from './photos';
import { DatePicker, TimePicker } from './Pickers';
import { StillMap } from './StillMap';
import { tokenStore } from './token-store';

/** The real device. */
export function createPhone(channels = alertChannels): Device {
  const { bell, ...localAlerts } = createLocalAlerts(channels);
  return {
    storage: AsyncStorage,
    tokenStore,
    network,
    maps: { Still: StillMap, Movable: MovableMap, locate },
    photos,
    files: createFiles(),
    TimePicker,
    DatePicker,
    alarm: createAlarm(bell),
    push: { ...createLiveLink(), ...localAlerts },
    listener: createListener(),
    watchFront,
    language: phoneLanguage,
    newId: randomUUID,
    keepAwake,
  };
}
