import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { alertChannels } from './alert-channels';
import { createLocalAlerts } from './local-alerts';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-notifications');

const native = jest.mocked(Notifications);
const getPermissions = jest.mocked<() => Promise<unknown>>(Notifications.getPermissionsAsync);
const getChannel = jest.mocked<(id: string) => Promise<unknown>>(
  Notifications.getNotificationChannelAsync,
);
const lastTap = jest.mocked<() => unknown>(Notifications.getLastNotificationResponse);
const listenForTaps = jest.mocked<(listener: (tap: unknown) => void) => unknown>(
  Notifications.addNotificationResponseReceivedListener,
);

const names = { ring: 'Orders', ringInApp: 'In the app', updates: 'Updates', silence: 'Silence' };
const newOrder = { title: 'New order', body: '#1042', path: '/order/1' } as const;

const nativeAnswers = () => new Promise(setImmediate);

const tapOn = (path: string, actionIdentifier = 'default') => ({
  actionIdentifier,
  notification: { request: { content: { data: { path } } } },
});

function namedAlerts() {
  const alerts = createLocalAlerts(alertChannels);
  alerts.nameAlerts(names);
  return alerts;
}

async function posted() {
  await nativeAnswers();
  return native.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => {
  jest.resetAllMocks();
  // Channels are Android's. The rest is the same on both systems.
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'background';
  getChannel.mockResolvedValue(null);
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('of %j is %s', async (permission, state) => {
    getPermissions.mockResolvedValue(permission);
    expect(await namedAlerts().permissionState()).toBe(state);
  });

  test('counts as denied when the seller has muted the ring’s channel', async () => {
    getPermissions.mockResolvedValue({ granted: true });
    getChannel.mockResolvedValue({ importance: Notifications.AndroidImportance.LOW });
    expect(await namedAlerts().permissionState()).toBe('denied');
  });

  test('is asked of the system', async () => {
    getPermissions.mockResolvedValue({ granted: true });
    await namedAlerts().requestPermission();
    expect(native.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('is not asked before a channel exists, or Android 13 would show no prompt', async () => {
    native.setNotificationChannelAsync.mockReturnValue(new Promise(() => {}));
    void namedAlerts().requestPermission();
    await nativeAnswers();
    expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('the bell', () => {
  test.each(['ring', 'ringInApp'] as const)('plays on the alarm stream in the channel %s', (id) => {
    namedAlerts();
    expect(native.setNotificationChannelAsync).toHaveBeenCalledWith(
      id,
      expect.objectContaining({
        name: names[id],
        sound: 'new_order.wav',
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      }),
    );
  });

  test.each([
    ['background', 'ring'],
    ['active', 'ringInApp'],
  ] as const)('of an app that is %s strikes in the channel %s', async (state, channelId) => {
    AppState.currentState = state;
    namedAlerts().bell.strike(newOrder);
    expect(await posted()).toMatchObject([
      { trigger: { channelId }, content: { title: 'New order', data: { path: '/order/1' } } },
    ]);
  });

  test('strikes again in the one notification that dismissing removes', async () => {
    const { bell } = namedAlerts();
    bell.strike(newOrder);
    bell.strike(newOrder);
    bell.dismiss();

    const identifiers = new Set((await posted()).map(({ identifier }) => identifier));
    expect([...identifiers]).toEqual(native.dismissNotificationAsync.mock.lastCall);
  });

  test('still strikes when a channel could not be made', async () => {
    native.setNotificationChannelAsync.mockRejectedValue(new Error('No channels provider'));
    namedAlerts().bell.strike(newOrder);
    expect(await posted()).toHaveLength(1);
  });

  test('is all that sounds while the app is in front', async () => {
    AppState.currentState = 'active';
    const alerts = namedAlerts();
    alerts.bell.strike(newOrder);
    alerts.showAlert({ title: 'Eid hours', body: '', path: '/note/1' }, 'usual');

    const handler = native.setNotificationHandler.mock.lastCall?.[0];
    const behaviours = (await posted()).map((request) => handler?.handleNotification({ request }));
    expect(await Promise.all(behaviours)).toMatchObject([
      { shouldPlaySound: true, shouldShowBanner: false },
      { shouldPlaySound: false, shouldShowList: false },
    ]);
  });
});

test('an eleventh alert pushes out the oldest, since Android shows only so many', async () => {
  const alerts = namedAlerts();
  for (let note = 1; note <= 11; note += 1) {
    alerts.showAlert({ title: 'A note', body: '', path: `/note/${note}` }, 'usual');
  }
  await nativeAnswers();
  expect(native.dismissNotificationAsync.mock.calls).toEqual([['/note/1']]);
});

describe('a tap', () => {
  function respond(response: object) {
    const alerts = namedAlerts();
    const effects: string[] = [];
    alerts.onAlertOpened((path) => effects.push(`open ${path}`));
    alerts.onAlertSilenced(() => effects.push('silence'));
    listenForTaps.mock.calls.forEach(([listener]) => listener(response));
    return effects;
  }

  test('on an alert opens its screen', () => {
    expect(respond(tapOn('/order/1'))).toEqual(['open /order/1']);
  });

  test('on Silence opens nothing', () => {
    expect(respond(tapOn('/order/1', 'silence'))).toEqual(['silence']);
  });

  test('that launched the app opens its screen only once', () => {
    lastTap.mockReturnValue(tapOn('/order/1'));
    native.clearLastNotificationResponse.mockImplementation(() => lastTap.mockReturnValue(null));
    const alerts = namedAlerts();
    const open = jest.fn();

    alerts.onAlertOpened(open);
    alerts.onAlertOpened(open);

    expect(open.mock.calls).toEqual([['/order/1']]);
  });
});
