import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';

import { createLocalAlerts } from './local-alerts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const getPermissions = jest.mocked<() => Promise<unknown>>(Notifications.getPermissionsAsync);
const requestPermissions = jest.mocked<() => Promise<unknown>>(
  Notifications.requestPermissionsAsync,
);
const lastTap = jest.mocked<() => unknown>(Notifications.getLastNotificationResponse);
const listenForTaps = jest.mocked<(listener: (tap: unknown) => void) => unknown>(
  Notifications.addNotificationResponseReceivedListener,
);

const tapOn = (path: string) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => void jest.resetAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (permission, state) => {
  getPermissions.mockResolvedValue(permission);
  expect(await createLocalAlerts().permissionState()).toBe(state);
});

test('permission is asked once the channel exists, or Android 13 would show no prompt', async () => {
  requestPermissions.mockImplementation(async () => ({
    granted: native.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await createLocalAlerts().requestPermission('New orders')).toBe('granted');
});

test('the channel has the given name and the new-order sound', async () => {
  await createLocalAlerts().showAlert({ title: '', body: '', path: '/' }, 'الطلبات الجديدة');

  expect(native.setNotificationChannelAsync).toHaveBeenCalledWith(
    'new-orders',
    expect.objectContaining({ name: 'الطلبات الجديدة', sound: 'new_order.wav' }),
  );
});

test('an alert shows at once on that channel, and carries its screen', async () => {
  const words = { title: 'New order', body: '#1042' };
  await createLocalAlerts().showAlert({ ...words, path: '/order/1' }, 'New orders');

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { ...words, sound: 'new_order.wav', data: { path: '/order/1' } },
    trigger: { channelId: 'new-orders' },
  });
});

test('a tap on an alert opens its screen', () => {
  const open = jest.fn();
  createLocalAlerts().onAlertOpened(open);

  listenForTaps.mock.lastCall?.[0](tapOn('/order/1'));

  expect(open).toHaveBeenCalledWith('/order/1');
});

test('the tap that launched the app opens its screen only once', () => {
  lastTap.mockReturnValue(tapOn('/order/1'));
  native.clearLastNotificationResponse.mockImplementation(() => lastTap.mockReturnValue(null));
  const alerts = createLocalAlerts();
  const open = jest.fn();

  alerts.onAlertOpened(open);
  alerts.onAlertOpened(open);

  expect(open.mock.calls).toEqual([['/order/1']]);
});
