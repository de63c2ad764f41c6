import { Platform } from 'react-native';

import { createBellPlayer } from './bell-player';
import type { Alarm, LocalAlert } from './device';
import { isInFront } from './front';
import type { SystemBell } from './local-alerts';

// A little longer than the bell, so that one strike has ended before the next.
const BEAT_MS = 3_000;

/** A notification's sound cannot loop, so ringing is one strike of the bell on every beat. */
export function createAlarm(system: SystemBell): Alarm {
  const player = createBellPlayer();
  let sounding: { alert: LocalAlert; repeats: boolean; strikes: number } | null = null;
  let nextBeat: ReturnType<typeof setTimeout> | undefined;

  /**
   * Either of the two volumes may be down, so the system and the player take turns. Android leads
   * with its alarm stream, and iOS with the player, which its silent switch does not mute.
   */
  async function strikeInApp(alert: LocalAlert, earlierStrikes: number): Promise<void> {
    const isSystemsTurn = earlierStrikes % 2 === (Platform.OS === 'android' ? 0 : 1);
    const bell = isSystemsTurn && (await system.canSoundInApp()) ? system : player;
    if (sounding) bell.strike(alert);
  }

  function beat(): void {
    clearTimeout(nextBeat);
    nextBeat = undefined;
    if (sounding?.strikes && !sounding.repeats) sounding = null;
    if (!sounding) {
      // The last strike's notification may have reached the system only after the stop.
      system.dismiss();
      return;
    }

    if (isInFront()) void strikeInApp(sounding.alert, sounding.strikes);
    else system.strike(sounding.alert);
    sounding.strikes += 1;
    nextBeat = setTimeout(beat, BEAT_MS);
  }

  // Behind other apps nothing waits for the beat: timers may stand still there, and the system
  // plays only one notification at a time.
  return {
    ring(alert) {
      sounding = { alert, repeats: true, strikes: 0 };
      if (!nextBeat || !isInFront()) beat();
    },
    chime(alert) {
      if (!isInFront()) {
        system.announce(alert);
      } else if (!sounding?.repeats) {
        sounding = { alert, repeats: false, strikes: 0 };
        if (!nextBeat) beat();
      }
    },
    stop() {
      sounding = null;
      player.stop();
      system.dismiss();
    },
  };
}
