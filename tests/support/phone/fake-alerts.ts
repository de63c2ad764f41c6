import type { Change } from '@warraq/domain/sync';
import type { Alarm, LocalAlert, PermissionState, PushGateway } from '@warraq/mobile/device/device';
import { createLiveLink } from '@warraq/mobile/device/live-link';

export function createFakeAlarm() {
  const sound = { ringing: false, rings: 0, chimes: 0 };
  const alarm: Alarm = {
    ring() {
      sound.ringing = true;
      sound.rings += 1;
    },
    stop() {
      sound.ringing = false;
    },
    chime() {
      sound.chimes += 1;
    },
  };
  return { sound, alarm };
}

/** The real live link, with the system's notifications in memory. */
export function createFakePush() {
  const tapHandlers = new Set<(path: string) => void>();
  const messageHandlers = new Set<(changes: Change[]) => void>();
  const notifications = {
    pushMessage: (changes: Change[]) => messageHandlers.forEach((handler) => handler(changes)),
    permission: 'granted' as PermissionState,
    /** What the seller will answer when the system asks. */
    answer: 'granted' as PermissionState,
    shown: [] as LocalAlert[],
    tap: ({ path }: LocalAlert) => tapHandlers.forEach((handler) => handler(path)),
  };
  const liveLink = createLiveLink();
  liveLink.onMessage(notifications.pushMessage);

  const push: PushGateway = {
    register: liveLink.register,
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },
    permissionState: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'askable') notifications.permission = notifications.answer;
      return notifications.permission;
    },
    async showAlert(alert) {
      notifications.shown.push(alert);
    },
    onAlertOpened(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
  };
  return { notifications, push };
}
