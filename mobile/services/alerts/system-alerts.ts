import type { Unsubscribe } from '../../device/device';
import { locales } from '../../i18n/locales';
import type { Dependencies } from '../dependencies';
import { stopTogether } from '../stop-together';

/** Keeps the system's notifications in the seller's language, and clears those that are done with. */
export function manageSystemAlerts({ device, preferences }: Dependencies): Unsubscribe {
  function nameAlerts(): void {
    const { t } = locales[preferences.getState().language];
    device.push.nameAlerts({
      ring: t('alerts.channels.ring'),
      ringInApp: t('alerts.channels.ringInApp'),
      updates: t('alerts.channels.updates'),
      silence: t('alerts.silence'),
    });
  }

  nameAlerts();
  return stopTogether([
    preferences.subscribe((now, before) => {
      if (now.language !== before.language) nameAlerts();
    }),
    device.watchFront((isInFront) => {
      if (isInFront) device.push.clearAlerts();
    }),
    device.push.clearAlerts,
  ]);
}
