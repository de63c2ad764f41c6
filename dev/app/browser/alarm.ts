import newOrderSound from '@warraq/mobile/assets/new_order.wav';
import type { Alarm } from '@warraq/mobile/device/device';
import { Asset } from 'expo-asset';

/** The real sound, in an <audio> element that browser tests can listen to. */
export function createAlarm(): Alarm {
  const audio = document.body.appendChild(new Audio(Asset.fromModule(newOrderSound).uri));

  function play(): void {
    audio.currentTime = 0;
    // A browser keeps a page silent until its first click.
    audio.play().catch(() => addEventListener('click', resumeRinging, { once: true }));
  }

  function resumeRinging(): void {
    if (audio.loop && audio.paused) play();
  }

  return {
    ring() {
      audio.loop = true;
      play();
    },
    stop() {
      audio.loop = false;
      audio.pause();
    },
    chime: play,
  };
}
