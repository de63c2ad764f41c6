import type { Unsubscribe } from '../../device/device';
import { ringingOrderIds } from '../../stores/alerts';
import type { Dependencies } from '../dependencies';
import { stopTogether } from '../stop-together';

/** Rings for as long as a new order is neither opened nor silenced. */
export function startAlarm({ device, alerts }: Dependencies): Unsubscribe {
  let ringing = false;

  function setRinging(next: boolean): void {
    if (next === ringing) return;
    ringing = next;
    if (ringing) device.alarm.ring();
    else device.alarm.stop();
  }

  return stopTogether([
    alerts.subscribe((state) => setRinging(ringingOrderIds(state).length > 0)),
    () => setRinging(false),
  ]);
}
