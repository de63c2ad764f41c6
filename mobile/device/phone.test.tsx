import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SecureStore from 'expo-secure-store';

import { builtInSettings } from './built-in-settings';
import { keepAwake } from './keep-awake';
import { network } from './network';
import { phoneLanguage } from './phone-language';
import { tokenStore } from './token-store';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock('expo-network');
jest.mock('expo-secure-store');

const nativeAnswers = () => new Promise(setImmediate);

describe('the token store', () => {
  beforeEach(() => {
    const keychain = new Map<string, string>();
    const native = jest.mocked(SecureStore);
    native.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
    native.setItemAsync.mockImplementation(async (key, value) => void keychain.set(key, value));
    native.deleteItemAsync.mockImplementation(async (key) => void keychain.delete(key));
  });

  test('gives back the saved token', async () => {
    await tokenStore.save('abc');
    expect(await tokenStore.read()).toBe('abc');
  });

  test('is empty once cleared', async () => {
    await tokenStore.save('abc');
    await tokenStore.clear();
    expect(await tokenStore.read()).toBeNull();
  });
});

describe('the network', () => {
  function watchConnectedPhone() {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
    const reports: boolean[] = [];
    network.watch((connected) => reports.push(connected));
    const disconnect = () =>
      jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });
    return { reports, disconnect };
  }

  test('reports its present state, then each change', async () => {
    const { reports, disconnect } = watchConnectedPhone();
    await nativeAnswers();
    disconnect();
    expect(reports).toEqual([true, false]);
  });

  test('does not pass on a state that the system repeats', async () => {
    const { reports, disconnect } = watchConnectedPhone();
    await nativeAnswers();
    disconnect();
    disconnect();
    expect(reports).toEqual([true, false]);
  });

  test('does not let a slow first answer undo a change', async () => {
    const { reports, disconnect } = watchConnectedPhone();
    disconnect();
    await nativeAnswers();
    expect(reports).toEqual([false]);
  });
});

describe('keeping the screen awake', () => {
  /** As on Android, the window is marked only when the first tag is added. */
  function nativeScreen() {
    const tags = new Set<string | undefined>();
    const screen = { isAwake: false };
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
      if (tags.size === 0) screen.isAwake = true;
      tags.add(tag);
    });
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
      if (tags.delete(tag) && tags.size === 0) screen.isAwake = false;
    });
    return screen;
  }

  test('ends when it is released', () => {
    const screen = nativeScreen();
    const release = keepAwake();

    release();

    expect(screen.isAwake).toBe(false);
  });

  test('works in a new window, after the last was swiped away', () => {
    const screen = nativeScreen();
    keepAwake();
    screen.isAwake = false;

    keepAwake();

    expect(screen.isAwake).toBe(true);
  });
});

test.each([
  ['en', 'en'],
  ['ar', 'ar'],
  ['ckb', 'ar'],
])('a phone set to %s starts the app in %s', (languageCode, language) => {
  jest.mocked<() => unknown>(getLocales).mockReturnValue([{ languageCode }]);
  expect(phoneLanguage()).toBe(language);
});

test('the app reads its settings and version from the build’s config', () => {
  const extra = {
    serverUrl: 'https://api.warraq.example',
    supportPhone: '6060',
    customerAppUrl: 'https://warraq.example/get',
  };
  Constants.expoConfig = { name: 'Warraq', slug: 'warraq', version: '1.2.3', extra };

  expect(builtInSettings()).toEqual({ ...extra, version: '1.2.3' });
});
