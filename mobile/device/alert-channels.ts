import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertNames } from './device';

/** Android fixes a channel's sound and importance for good, so a change needs a new id. */
export type ChannelId = Exclude<keyof AlertNames, 'silence'>;

/** How notifications sound, which only a build of our own can decide. */
export interface AlertChannels {
  /** The bell's file, or true for the phone's usual sound. */
  bell: string | true;
  create: (names: AlertNames) => Promise<void>;
  /** Whether the seller has turned this one channel down in Android's settings. */
  isMuted: (id: ChannelId) => Promise<boolean>;
}

const BELL = 'new_order.wav';
const CHANNEL_OF_VERSION_1 = 'new-orders';

export const alertChannels: AlertChannels = {
  bell: BELL,

  async create(names) {
    if (Platform.OS !== 'android') return;
    const { MAX, HIGH, DEFAULT } = Notifications.AndroidImportance;
    const bell = { sound: BELL, audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM } };
    const create = (
      id: ChannelId,
      channel: Omit<Notifications.NotificationChannelInput, 'name'>,
    ): Promise<unknown> =>
      Notifications.setNotificationChannelAsync(id, {
        ...channel,
        name: names[id],
        enableVibrate: true,
      });

    await Promise.all([
      create('ring', { ...bell, importance: MAX }),
      // This importance sounds without dropping a banner over the app's own.
      create('ringInApp', { ...bell, importance: DEFAULT }),
      create('updates', { importance: HIGH }),
      Notifications.deleteNotificationChannelAsync(CHANNEL_OF_VERSION_1),
    ]);
  },

  async isMuted(id) {
    if (Platform.OS !== 'android') return false;
    const channel = await Notifications.getNotificationChannelAsync(id);
    return channel !== null && channel.importance < Notifications.AndroidImportance.DEFAULT;
  },
};
