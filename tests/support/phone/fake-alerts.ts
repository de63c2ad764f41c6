import type { Change } from '@warraq/domain/sync';
import type {
  Alarm,
  AlertNames,
  AlertPath,
  BackgroundListener,
  LocalAlert,
  PermissionState,
  PushGateway,
} from '@warraq/mobile/device/device';
import { createLiveLink } from '@warraq/mobile/device/live-link';

export function createFakeAlarm() {
  const sound = {
    ringing: false,
    rings: 0,
    chimes: 0,
    /** What it last rang or chimed for. */
    alert: null as LocalAlert | null,
  };
  const alarm: Alarm = {
    ring(alert) {
      if (!sound.ringing) sound.rings += 1;
      sound.ringing = true;
      sound.alert = alert;
    },
    stop() {
      sound.ringing = false;
    },
    chime(alert) {
      sound.chimes += 1;
      sound.alert = alert;
    },
  };
  return { sound, alarm };
}

/** Android's foreground service, which starts only from the front. */
export function createFakeListener(isInFront: () => boolean) {
  const listening = {
    /** The title of its notification while it runs. Setting null plays the system ending it. */
    notice: null as string | null,
    isAllowed: true,
    isBatteryLimited: false,
  };
  const listener: BackgroundListener = {
    async start({ title }) {
      listening.notice = listening.isAllowed && isInFront() ? title : null;
      return listening.notice ? 'started' : 'refused';
    },
    stop: () => void (listening.notice = null),
    isBatteryLimited: async () => listening.isBatteryLimited,
  };
  return { listening, listener };
}

function subscribeTo<Handler>(handlers: Set<Handler>) {
  return (handler: Handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };
}

/** The real live link, with the system's notifications in memory. */
export function createFakePush() {
  const tapHandlers = new Set<(path: AlertPath) => void>();
  const silenceHandlers = new Set<() => void>();
  const messageHandlers = new Set<(changes: Change[]) => void>();
  const unheardTaps: AlertPath[] = [];
  const notifications = {
    pushMessage: (changes: Change[]) => messageHandlers.forEach((handler) => handler(changes)),
    permission: 'granted' as PermissionState,
    /** What the seller will answer when the system asks. */
    answer: 'granted' as PermissionState,
    names: null as AlertNames | null,
    /** All but the alarm's own, until they are cleared. */
    shown: [] as (LocalAlert & { sound: string })[],
    /** While no screen is mounted, the tap waits for one. */
    tap(path: AlertPath) {
      if (tapHandlers.size === 0) unheardTaps.push(path);
      tapHandlers.forEach((handler) => handler(path));
    },
    pressSilence: () => silenceHandlers.forEach((handler) => handler()),
  };
  const liveLink = createLiveLink();
  liveLink.onMessage(notifications.pushMessage);

  const push: PushGateway = {
    register: liveLink.register,
    onMessage: subscribeTo(messageHandlers),
    permissionState: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'askable') notifications.permission = notifications.answer;
      return notifications.permission;
    },
    nameAlerts: (names) => void (notifications.names = names),
    showAlert: (alert, sound) => void notifications.shown.push({ ...alert, sound }),
    clearAlerts: () => void (notifications.shown = []),
    onAlertOpened(handler) {
      for (const path of unheardTaps.splice(0)) handler(path);
      return subscribeTo(tapHandlers)(handler);
    },
    onAlertSilenced: subscribeTo(silenceHandlers),
  };
  return { notifications, push };
}
