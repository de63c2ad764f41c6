import * as Notifications from 'expo-notifications';

import type { AlertPath, PermissionState, PushGateway } from './device';

export type LocalAlerts = Omit<PushGateway, 'register' | 'onMessage'>;

// Android fixes a channel's sound for good, so another sound needs another id.
const CHANNEL_ID = 'new-orders';
const SOUND = 'new_order.wav';

async function ensureChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    sound: SOUND,
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
  });
}

// Android 13 says "denied" before the first ask, so `status` cannot tell these apart.
function stateOf(permission: Notifications.NotificationPermissionsStatus): PermissionState {
  if (permission.granted) return 'granted';
  return permission.canAskAgain ? 'askable' : 'denied';
}

/** The phone's own notifications. No push token is ever requested. */
function isAlertPath(path: unknown): path is AlertPath {
  return typeof path === 'string' && /^\/(order|delivery|note)\//.test(path);
}

export function createLocalAlerts(): LocalAlerts {
  // With the app in front, its own banner and alarm do the alerting.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    async permissionState() {
      return stateOf(await Notifications.getPermissionsAsync());
    },

    async requestPermission(channelName) {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel(channelName);
      return stateOf(await Notifications.requestPermissionsAsync());
    },

    async showAlert({ title, body, path }, channelName) {
      await ensureChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: SOUND, data: { path } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    onAlertOpened(handler) {
      const open = (response: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        const path = response.notification.request.content.data?.path;
        if (isAlertPath(path)) handler(path);
      };

      const tapThatLaunchedTheApp = Notifications.getLastNotificationResponse();
      if (tapThatLaunchedTheApp) open(tapThatLaunchedTheApp);

      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
