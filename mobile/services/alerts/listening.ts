import { QueryObserver } from '@tanstack/react-query';
import type { Shop } from '@warraq/domain/shop';

import type { Unsubscribe } from '../../device/device';
import { locales } from '../../i18n/locales';
import type { Locale } from '../../i18n/locales';
import { cached, shopQuery } from '../cache/shop-queries';
import type { Dependencies } from '../dependencies';
import { shownEdits } from '../edits/optimistic';
import { stopTogether } from '../stop-together';

/** True at night and on a timed pause too: those end by the clock, with no one to open the app. */
export function expectsOrders({ status, isOpen, pausedUntil }: Shop): boolean {
  return status === 'approved' && (isOpen || pausedUntil !== null);
}

function wantsToListen(deps: Dependencies): boolean {
  const shop = cached(deps, shopQuery);
  if (!shop || !deps.preferences.getState().ringsOutsideApp) return false;
  // Until the switch is sent and the shop fetched again, the server may have the shop open.
  const edits = shownEdits(deps.queue.getState().entries, shop.id);
  const isSwitching = edits.some(({ action }) => action === 'switch');
  return expectsOrders({ ...shop, isOpen: shop.isOpen || isSwitching });
}

/** Keeps the app running behind others for as long as an order may come. */
export function keepListening(deps: Dependencies): Unsubscribe {
  const { device, queryClient, preferences, queue, alerts } = deps;
  let isInFront = false;
  /** The language of the listener's notification, or null while it is off. */
  let listeningIn: Locale | null = null;

  async function start(locale: Locale): Promise<void> {
    listeningIn = locale;
    const outcome = await device.listener?.start({
      title: locale.t('alerts.listening.title'),
      body: locale.t('alerts.listening.message'),
    });
    alerts.setState({ isListeningRefused: outcome === 'refused' });
  }

  function stop(): void {
    if (listeningIn) device.listener?.stop();
    listeningIn = null;
  }

  function update({ afresh = false } = {}): void {
    const locale = locales[preferences.getState().language];
    if (!wantsToListen(deps)) stop();
    else if (isInFront && (afresh || locale !== listeningIn)) void start(locale);
  }

  return stopTogether([
    device.watchFront((nowInFront) => {
      isInFront = nowInFront;
      update({ afresh: true });
    }),
    new QueryObserver(queryClient, shopQuery(deps)).subscribe(() => update()),
    queue.subscribe(() => update()),
    preferences.subscribe(() => update()),
    stop,
  ]);
}
