import { describe, expect, jest, test } from '@jest/globals';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform, Vibration } from 'react-native';

import { createAlarm } from './alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();
const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue();

const newOrder = { title: 'New order', body: '#1042' };
const cancellation = { title: 'Cancelled', body: '#1041' };
const [leader, follower] = Platform.OS === 'android' ? ['system', 'player'] : ['player', 'system'];

const afterBeats = (beats: number) => jest.advanceTimersByTimeAsync(beats * 3_000);

function setUp({ isInFront = true, mayNotify = true } = {}) {
  jest.clearAllMocks();
  jest.clearAllTimers();
  AppState.currentState = isInFront ? 'active' : 'background';

  const heard: string[] = [];
  const player = { seekTo: jest.fn(), pause: jest.fn(), play: jest.fn(() => heard.push('player')) };
  jest.mocked<() => unknown>(createAudioPlayer).mockReturnValue(player);
  const system = {
    canSoundInApp: async () => mayNotify,
    strike: jest.fn((_alert: object) => heard.push('system')),
    announce: jest.fn(),
    dismiss: jest.fn(),
  };
  return { alarm: createAlarm(system), heard, player, system };
}

test('only iOS is told to play on silent, since Android would turn a call’s loudspeaker on', () => {
  setUp();
  expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject(
    Platform.OS === 'ios' ? [[{ playsInSilentMode: true }]] : [],
  );
});

describe('in front', () => {
  test('the system and the player ring by turns, so that either volume is enough', async () => {
    const { alarm, heard } = setUp();
    alarm.ring(newOrder);
    await afterBeats(3);
    expect(heard).toEqual([leader, follower, leader, follower]);
  });

  test('without permission to notify, the player takes every turn', async () => {
    const { alarm, heard } = setUp({ mayNotify: false });
    alarm.ring(newOrder);
    await afterBeats(1);
    expect(heard).toEqual(['player', 'player']);
  });

  test('the player starts each strike from the beginning', async () => {
    const { alarm, player } = setUp({ mayNotify: false });
    alarm.ring(newOrder);
    await afterBeats(1);
    expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  });

  test('during a phone call, when iOS refuses to play, the alarm still vibrates', async () => {
    const { alarm, player } = setUp({ mayNotify: false });
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    alarm.ring(newOrder);
    await afterBeats(1);
    expect(vibrate).toHaveBeenCalledTimes(2);
  });

  test('a second order does not sound over the first', async () => {
    const { alarm, heard } = setUp();
    alarm.ring(newOrder);
    alarm.ring({ title: '2 new orders', body: '#1042' });
    await afterBeats(0.9);
    expect(heard).toHaveLength(1);
  });

  test('stopping cuts both kinds of sound short', () => {
    const { alarm, player, system } = setUp();
    alarm.ring(newOrder);
    alarm.stop();
    expect(player.pause).toHaveBeenCalled();
    expect(system.dismiss).toHaveBeenCalled();
  });

  test('a stopped alarm stays silent', async () => {
    const { alarm, heard } = setUp();
    alarm.ring(newOrder);
    alarm.stop();
    heard.length = 0;
    await afterBeats(3);
    expect(heard).toEqual([]);
  });

  test('a chime sounds once', async () => {
    const { alarm, heard } = setUp();
    alarm.chime(cancellation);
    await afterBeats(3);
    expect(heard).toEqual([leader]);
  });

  test('a chime does not cut the ringing short', async () => {
    const { alarm, heard } = setUp();
    alarm.ring(newOrder);
    alarm.chime(cancellation);
    await afterBeats(3);
    expect(heard).toHaveLength(4);
  });

  test('the cancellation of the ringing order sounds once more', async () => {
    const { alarm, heard } = setUp();
    alarm.ring(newOrder);
    await afterBeats(0.5);
    alarm.stop();
    alarm.chime(cancellation);
    await afterBeats(3);
    expect(heard).toHaveLength(2);
  });
});

describe('behind other apps', () => {
  test('the system rings again and again', async () => {
    const { alarm, heard } = setUp({ isInFront: false });
    alarm.ring(newOrder);
    await afterBeats(2);
    expect(heard).toEqual(['system', 'system', 'system']);
  });

  test('a second order sounds even while timers stand still', () => {
    const { alarm, system } = setUp({ isInFront: false });
    const twoOrders = { title: '2 new orders', body: '#1042' };
    alarm.ring(newOrder);
    alarm.ring(twoOrders);
    expect(system.strike.mock.calls).toEqual([[newOrder], [twoOrders]]);
  });

  test('a chime is one notification that stays', async () => {
    const { alarm, system, heard } = setUp({ isInFront: false });
    alarm.chime(cancellation);
    await afterBeats(2);
    expect(system.announce.mock.calls).toEqual([[cancellation]]);
    expect(heard).toEqual([]);
  });
});

test('ringing follows the seller out of the app', async () => {
  const { alarm, heard } = setUp();
  alarm.ring(newOrder);
  AppState.currentState = 'background';
  await afterBeats(2);
  expect(heard).toEqual([leader, 'system', 'system']);
});
