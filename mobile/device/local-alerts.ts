import * as Notifications from 'expo-notifications';

import type { AlertChannels, ChannelId } from './alert-channels';
import type { AlertPath, LocalAlert, PermissionState, PushGateway, Unsubscribe } from './device';
import { isInFront } from './front';

export type LocalAlerts = Omit<PushGateway, 'register' | 'onMessage'>;

/** The bell as the system plays it: as a notification's sound, whatever the media volume. */
export interface SystemBell {
  canSoundInApp: () => Promise<boolean>;
  /** Sounds once. Each strike replaces the last one's notification. */
  strike: (alert: LocalAlert) => void;
  /** Takes that notification away, which also ends its sound. */
  dismiss: () => void;
  /** Sounds once, with a notification that stays. */
  announce: (alert: LocalAlert) => void;
}

interface Posting extends Pick<
  Notifications.NotificationContentInput,
  'sound' | 'categoryIdentifier'
> {
  identifier: string;
  channelId: ChannelId;
}

const RINGING = 'ringing';
const SILENCE = 'silence';
// Once an app has a few dozen showing, Android drops its new ones, a ringing order's too.
const MOST_SHOWN = 10;

// Whatever the system does not show, the app's own screens still do.
const ignore = (): void => undefined;

function isAlertPath(path: unknown): path is AlertPath {
  return typeof path === 'string' && /^\/(order|delivery|note)\//.test(path);
}

function onResponse(handler: (response: Notifications.NotificationResponse) => void): Unsubscribe {
  const subscription = Notifications.addNotificationResponseReceivedListener(handler);
  return () => subscription.remove();
}

const onAlertOpened: LocalAlerts['onAlertOpened'] = (handler) => {
  function open({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const path = notification.request.content.data?.path;
    if (actionIdentifier !== SILENCE && isAlertPath(path)) handler(path);
  }

  const tapThatLaunchedTheApp = Notifications.getLastNotificationResponse();
  if (tapThatLaunchedTheApp) open(tapThatLaunchedTheApp);
  return onResponse(open);
};

const onAlertSilenced: LocalAlerts['onAlertSilenced'] = (handler) =>
  onResponse(({ actionIdentifier }) => {
    if (actionIdentifier === SILENCE) handler();
  });

/** The system asks this while the app is in front, and for a moment after it has left. */
const handleNotification: Notifications.NotificationHandler['handleNotification'] = ({
  request,
}) => {
  const isWanted = request.identifier === RINGING || !isInFront();
  return Promise.resolve({
    shouldShowBanner: !isInFront(),
    shouldShowList: isWanted,
    shouldPlaySound: isWanted,
    shouldSetBadge: false,
  });
};

/** The phone's own notifications. No push token is ever requested. */
export function createLocalAlerts(channels: AlertChannels): LocalAlerts & { bell: SystemBell } {
  Notifications.setNotificationHandler({ handleNotification });
  let named: Promise<unknown> = Promise.resolve();
  let shownIds: string[] = [];

  function post(
    { title, body, path }: LocalAlert,
    { identifier, channelId, ...manner }: Posting,
  ): void {
    const content = { title, body, data: { path }, ...manner };
    const request = { identifier, content, trigger: { channelId } };
    named.then(() => Notifications.scheduleNotificationAsync(request)).catch(ignore);
  }

  function dismiss(identifier: string): void {
    named.then(() => Notifications.dismissNotificationAsync(identifier)).catch(ignore);
  }

  /** News of a record replaces the earlier news of it. */
  function postNews(alert: LocalAlert, posting: Omit<Posting, 'identifier'>): void {
    const identifier = alert.path ?? alert.title;
    shownIds = [...new Set([identifier, ...shownIds])];
    shownIds.splice(MOST_SHOWN).forEach(dismiss);
    post(alert, { ...posting, identifier });
  }

  async function permissionFor(channel: ChannelId): Promise<PermissionState> {
    // Android 13 says "denied" before the first ask, so `status` cannot tell these apart.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'askable' : 'denied';
    return (await channels.isMuted(channel)) ? 'denied' : 'granted';
  }

  return {
    onAlertOpened,
    onAlertSilenced,
    permissionState: () => permissionFor('ring'),

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await named;
      await Notifications.requestPermissionsAsync();
      return permissionFor('ring');
    },

    nameAlerts(names) {
      const options = { opensAppToForeground: false };
      named = Promise.allSettled([
        channels.create(names),
        Notifications.setNotificationCategoryAsync(RINGING, [
          { identifier: SILENCE, buttonTitle: names.silence, options },
        ]),
      ]);
    },

    showAlert: (alert, sound) =>
      postNews(alert, { channelId: 'updates', sound: sound === 'usual' }),

    clearAlerts() {
      shownIds = [];
      Notifications.dismissAllNotificationsAsync().catch(ignore);
    },

    bell: {
      canSoundInApp: async () => (await permissionFor('ringInApp').catch(ignore)) === 'granted',
      strike: (alert) =>
        post(alert, {
          identifier: RINGING,
          categoryIdentifier: RINGING,
          channelId: isInFront() ? 'ringInApp' : 'ring',
          sound: channels.bell,
        }),
      dismiss: () => dismiss(RINGING),
      announce: (alert) => postNews(alert, { channelId: 'ring', sound: channels.bell }),
    },
  };
}
