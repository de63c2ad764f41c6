import { playBackOffice, showCancelRequests, showShops, showSms } from './back-office';
import { playCourier, showBookings } from './courier';
import { playCustomer, showMenu, showOrders } from './customer';
import { attempt, productSelect, serverAway, shopSelect } from './dom';

const REFRESH_MS = 1_000;

async function keepFresh(): Promise<void> {
  try {
    await showShops();
    await Promise.all([showMenu(), showOrders(), showCancelRequests(), showSms(), showBookings()]);
    serverAway.hidden = true;
  } catch {
    serverAway.hidden = false;
  }
  setTimeout(() => void keepFresh(), REFRESH_MS);
}

playCustomer();
playBackOffice();
playCourier();
shopSelect.addEventListener('change', () => {
  productSelect.replaceChildren();
  attempt('Load the menu', showMenu);
});
void keepFresh();
