import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import newOrderSound from '../assets/new_order.wav';
import type { Alarm } from './device';

// Two buzzes and a rest, as long as the sound.
const VIBRATION_PATTERN = [0, 400, 200, 400, 1400];

export function createAlarm(): Alarm {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(newOrderSound);

  function start({ repeat }: { repeat: boolean }): void {
    const isRinging = player.loop;
    if (isRinging) return;

    player.loop = repeat;
    // A player that has finished stays at its end.
    void player.seekTo(0);
    player.play();
    // iOS ignores a pattern while another is running.
    Vibration.cancel();
    Vibration.vibrate(VIBRATION_PATTERN, repeat);
  }

  return {
    ring: () => start({ repeat: true }),
    chime: () => start({ repeat: false }),
    stop() {
      player.loop = false;
      player.pause();
      Vibration.cancel();
    },
  };
}
