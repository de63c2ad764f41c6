import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';

import { locate } from './locate';

jest.mock('expo-location');

type Answer = () => Promise<unknown>;
const permission = jest.mocked<Answer>(Location.requestForegroundPermissionsAsync);
const lastKnown = jest.mocked<Answer>(Location.getLastKnownPositionAsync);
const newFix = jest.mocked<Answer>(Location.getCurrentPositionAsync);

const basra = { coords: { latitude: 30.5, longitude: 47.8 } };
const never = new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  permission.mockResolvedValue({ granted: true });
  lastKnown.mockResolvedValue(null);
  newFix.mockReturnValue(never);
});
afterEach(() => void jest.useRealTimers());

test('a refused permission is reported as denied', async () => {
  permission.mockResolvedValue({ granted: false });
  expect(await locate()).toBe('denied');
});

test('a recent position is used without waiting for a new one', async () => {
  lastKnown.mockResolvedValue(basra);
  expect(await locate()).toEqual({ lat: 30.5, lng: 47.8 });
});

test('with no recent position the phone is asked for a new one', async () => {
  newFix.mockResolvedValue(basra);
  expect(await locate()).toEqual({ lat: 30.5, lng: 47.8 });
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
