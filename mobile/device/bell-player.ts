import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

import newOrderSound from '../assets/new_order.wav';

const TWO_BUZZES = [0, 400, 200, 400];

/** The bell as the app plays it: at the media volume, on a silent phone too, and only in front. */
export function createBellPlayer(): { strike: () => void; stop: () => void } {
  // Android plays on a silent phone anyway, and there this would turn a call's loudspeaker on.
  if (Platform.OS === 'ios') {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  }
  const player = createAudioPlayer(newOrderSound);

  return {
    strike() {
      Vibration.vibrate(TWO_BUZZES);
      // A player that has finished stays at its end.
      void player.seekTo(0);
      try {
        player.play();
      } catch {
        // iOS refuses to play during a phone call. The vibration and the banner still tell the seller.
      }
    },
    stop() {
      player.pause();
      Vibration.cancel();
    },
  };
}
