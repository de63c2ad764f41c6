import { expect, jest, test } from '@jest/globals';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { createAlarm } from './alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();

function setUp() {
  jest.clearAllMocks();
  jest.clearAllTimers();
  const player = {
    loop: false,
    playing: false,
    seekTo: jest.fn(),
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
  };
  jest.mocked<() => unknown>(createAudioPlayer).mockReturnValue(player);

  const motor = { state: 'still' };
  jest.spyOn(Vibration, 'vibrate').mockImplementation((_pattern, repeat) => {
    motor.state = repeat ? 'repeating' : 'once';
  });
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => (motor.state = 'still'));

  const state = () => ({ playing: player.playing, loop: player.loop, vibration: motor.state });
  return { alarm: createAlarm(), player, state };
}

test('the alarm sounds on a phone that is set to silent', () => {
  setUp();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('ringing sounds and vibrates over and over', () => {
  const { alarm, state } = setUp();
  alarm.ring();
  expect(state()).toEqual({ playing: true, loop: true, vibration: 'repeating' });
});

test('stopping ends the sound and the vibration', () => {
  const { alarm, state } = setUp();
  alarm.ring();
  alarm.stop();
  expect(state()).toMatchObject({ playing: false, vibration: 'still' });
});

test('a stopped alarm rings again', () => {
  const { alarm, state } = setUp();
  alarm.ring();
  alarm.stop();
  alarm.ring();
  expect(state()).toMatchObject({ playing: true, loop: true });
});

test('a stopped alarm stays silent', () => {
  const { alarm, state } = setUp();
  alarm.ring();
  alarm.stop();
  jest.runOnlyPendingTimers();
  expect(state()).toMatchObject({ playing: false, vibration: 'still' });
});

test('during a phone call, when iOS refuses to play, the alarm still vibrates', () => {
  const { alarm, player, state } = setUp();
  player.play = () => {
    throw new Error('Session activation failed');
  };
  alarm.ring();
  expect(state()).toMatchObject({ playing: false, vibration: 'repeating' });
});

test('ringing that the system has cut short starts again', () => {
  const { alarm, player, state } = setUp();
  alarm.ring();
  player.pause();
  Vibration.cancel();
  jest.runOnlyPendingTimers();
  expect(state()).toEqual({ playing: true, loop: true, vibration: 'repeating' });
});

test('a chime sounds and vibrates once', () => {
  const { alarm, state } = setUp();
  alarm.chime();
  expect(state()).toEqual({ playing: true, loop: false, vibration: 'once' });
});

test('each chime plays from the start', () => {
  const { alarm, player } = setUp();
  alarm.chime();
  alarm.chime();
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
});

test('a chime does not cut the ringing short', () => {
  const { alarm, state } = setUp();
  alarm.ring();
  alarm.chime();
  expect(state()).toEqual({ playing: true, loop: true, vibration: 'repeating' });
});
