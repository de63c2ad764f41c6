import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';

import { locate } from './locate';

jest.mock('expo-location');

type Answer = () => Promise<unknown>;
const permission = jest.mocked<Answer>(Location.requestForegroundPermissionsAsync);
const lastKnown = jest.mocked<Answer>(Location.getLastKnownPositionAsync);
const askToTurnOn = jest.mocked<Answer>(Location.enableNetworkProviderAsync);
const newFix = jest.mocked<Answer>(Location.getCurrentPositionAsync);

const basra = { coords: { latitude: 30.5, longitude: 47.8, accuracy: 20 } };
const never = new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  permission.mockResolvedValue({ granted: true });
  lastKnown.mockResolvedValue(null);
  askToTurnOn.mockResolvedValue(undefined);
  newFix.mockReturnValue(never);
});
afterEach(() => void jest.useRealTimers());

test('a refused permission is reported as denied', async () => {
  permission.mockResolvedValue({ granted: false });
  expect(await locate()).toBe('denied');
});

test('a recent position is used without waiting for a new one', async () => {
  lastKnown.mockResolvedValue(basra);
  expect(await locate()).toEqual({ lat: 30.5, lng: 47.8, isRough: false });
});

test('with no recent position the phone is asked for a new one', async () => {
  newFix.mockResolvedValue(basra);
  expect(await locate()).toEqual({ lat: 30.5, lng: 47.8, isRough: false });
});

test.each([2_000, null])('a fix with an accuracy of %s metres is rough', async (accuracy) => {
  newFix.mockResolvedValue({ coords: { ...basra.coords, accuracy } });
  expect(await locate()).toMatchObject({ isRough: true });
});

test('the time spent in the system’s dialog does not count against the fix', async () => {
  askToTurnOn.mockReturnValue(new Promise((agree) => setTimeout(agree, 20_000)));
  newFix.mockReturnValue(new Promise((found) => setTimeout(found, 22_000, basra)));

  const located = locate();
  await jest.advanceTimersByTimeAsync(22_000);

  expect(await located).toMatchObject({ lat: 30.5 });
});

test('a fix that never comes is given up on', async () => {
  const located = locate();
  await jest.advanceTimersByTimeAsync(8_000);
  expect(await located).toBe('unavailable');
});

test('a phone with location turned off is reported as unavailable', async () => {
  newFix.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locate()).toBe('unavailable');
});
