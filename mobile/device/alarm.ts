import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import newOrderSound from '../assets/new_order.wav';
import type { Alarm } from './device';

// Two buzzes and a rest, as long as the sound.
const VIBRATION_PATTERN = [0, 400, 200, 400, 1400];
const TWO_RINGS_MS = 4_800;

export function createAlarm(): Alarm {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(newOrderSound);
  let resuming: ReturnType<typeof setInterval> | undefined;

  function sound(): void {
    // iOS ignores a pattern while another is running.
    Vibration.cancel();
    Vibration.vibrate(VIBRATION_PATTERN, player.loop);
    try {
      player.play();
    } catch {
      // iOS refuses to play during a phone call. The vibration and the banner still tell the seller.
    }
  }

  function start({ repeat }: { repeat: boolean }): void {
    const isRinging = player.loop;
    if (isRinging) return;

    player.loop = repeat;
    // A player that has finished stays at its end.
    void player.seekTo(0);
    sound();
    // A call, another app's sound or the power button stops the ringing, and nothing resumes it.
    if (repeat) resuming = setInterval(sound, TWO_RINGS_MS);
  }

  return {
    ring: () => start({ repeat: true }),
    chime: () => start({ repeat: false }),
    stop() {
      clearInterval(resuming);
      player.loop = false;
      player.pause();
      Vibration.cancel();
    },
  };
}
