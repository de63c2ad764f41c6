import { shallow } from 'zustand/shallow';

import type { LocalAlert, Unsubscribe } from '../../device/device';
import { quietOrders, ringingOrderIds } from '../../stores/alerts';
import type { Dependencies } from '../dependencies';
import { stopTogether } from '../stop-together';
import { ringingAlert } from './order-alerts';

/** Rings for as long as a new order is neither opened nor silenced. */
export function startAlarm(deps: Dependencies): Unsubscribe {
  const { device, alerts } = deps;
  let ringing: LocalAlert | null = null;

  function ringFor(alert: LocalAlert | null): void {
    if (shallow(alert, ringing)) return;
    ringing = alert;
    if (alert) device.alarm.ring(alert);
    else device.alarm.stop();
  }

  return stopTogether([
    alerts.subscribe(() => ringFor(ringingAlert(deps))),
    device.push.onAlertSilenced(() => quietOrders(alerts, ringingOrderIds(alerts.getState()))),
    () => ringFor(null),
  ]);
}
