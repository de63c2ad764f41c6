import type { AlertChannels } from '@warraq/mobile/device/alert-channels';
import type { Device } from '@warraq/mobile/device/device';
import { createPhone } from '@warraq/mobile/device/phone';

/** Expo Go lacks the bell's file and may refuse a channel, so alerts take its own sound. */
const expoGoChannels: AlertChannels = {
  bell: true,
  create: () => Promise.resolve(),
  // In front, the app then plays the real bell by itself.
  isMuted: (id) => Promise.resolve(id === 'ringInApp'),
};

/** The real device, less the parts that only a build of our own has. */
export function createExpoGoPhone(): Device {
  return { ...createPhone(expoGoChannels), listener: null };
}
