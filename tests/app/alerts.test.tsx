import { describe, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import NotificationsScreen from '@warraq/mobile/app/(app)/(tabs)/notifications';
import { Alerts } from '@warraq/mobile/components/alerts/Alerts';
import type { PermissionState } from '@warraq/mobile/device/device';
import { Linking } from 'react-native';

import { ok } from '../support/caller';
import { bookDriver, companyOf } from '../support/deliveries';
import { openApp, tap, untilGone, world } from '../support/open-app';
import type { Seller } from '../support/seller';
import { destination, showScreen } from '../support/show-screen';

const NEW_ORDER = /^You have a new order/;

const cancel = (orderId: string) => ok(world.customer.post(`/customer/orders/${orderId}/cancel`));

describe('an order’s alert', () => {
  async function showRingingAlert() {
    const seller = await world.openShop();
    const phone = await showScreen(<Alerts />, { as: seller });
    const order = await seller.placeOrder();
    await waitFor(() => expect(phone.sound.ringing).toBe(true));
    return { phone, order };
  }

  test('leads from its banner to the order', async () => {
    const { order } = await showRingingAlert();

    await tap(NEW_ORDER);

    expect(await destination()).toBe(`/order/${order.id}`);
  });

  test('leads from the system’s notification to the order', async () => {
    const { phone, order } = await showRingingAlert();

    act(() => phone.notifications.tap(phone.sound.alert!.path!));

    expect(await destination()).toBe(`/order/${order.id}`);
  });

  test('stops at Silence', async () => {
    const { phone } = await showRingingAlert();
    const banner = await screen.findByText(NEW_ORDER);

    await tap('Silence');

    await untilGone(banner);
    expect(phone.sound.ringing).toBe(false);
  });

  test('leads from a cancellation to its order', async () => {
    const { order } = await showRingingAlert();
    await cancel(order.id);

    await tap('Show the order');

    expect(await destination()).toBe(`/order/${order.id}`);
  });

  test('rings on returning to the app when no message got through', async () => {
    const seller = await world.openShop();
    const phone = await showScreen(<NotificationsScreen />, {
      as: seller,
      prepare: ({ network }) => network.setLiveLinkDown(true),
    });
    await screen.findByText(/unread/);
    await seller.placeOrder();

    phone.returnToApp();

    await waitFor(() => expect(phone.sound.ringing).toBe(true));
  });
});

describe('with no screen open', () => {
  test('a new order still rings', async () => {
    const seller = await world.openShop();
    const phone = await showScreen(<Alerts />, { as: seller });
    await phone.swipeAway();

    await seller.placeOrder();

    await waitFor(() => expect(phone.sound.ringing).toBe(true));
  });

  test('a tap on an order’s alert starts the app on that order', async () => {
    const seller = await world.openShop();
    const order = await seller.placeOrder();

    await openApp({
      as: seller,
      prepare: ({ notifications }) => notifications.tap(`/order/${order.id}`),
    });

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });
});

describe('an order on screen', () => {
  async function openRingingApp() {
    const seller = await world.openShop();
    const order = await seller.placeOrder();
    const phone = await openApp({ as: seller, at: '/notifications' });
    await waitFor(() => expect(phone.sound.ringing).toBe(true));
    return { phone, order };
  }

  test('stops ringing', async () => {
    const { phone } = await openRingingApp();

    await tap(NEW_ORDER);

    await screen.findByRole('button', { name: 'Accept' });
    expect(phone.sound.ringing).toBe(false);
  });

  test('takes away the banner of its cancellation', async () => {
    const { order } = await openRingingApp();
    await cancel(order.id);
    const banner = await screen.findByText('Show the order');

    await tap('Show the order');

    await untilGone(banner);
  });

  test('sounds when it is cancelled', async () => {
    const { phone, order } = await openRingingApp();
    await tap(NEW_ORDER);
    await screen.findByRole('button', { name: 'Accept' });

    await cancel(order.id);

    await waitFor(() => expect(phone.sound.chimes).toBe(1));
  });
});

describe('permission to notify', () => {
  async function showTab(seller: Seller, permission: PermissionState) {
    const phone = await showScreen(<NotificationsScreen />, {
      as: seller,
      prepare: ({ notifications }) => (notifications.permission = permission),
    });
    await screen.findByText(/unread|up to date/);
    return phone;
  }

  test('is not asked of a shop that cannot get orders yet', async () => {
    await showTab(await world.pendingShop(), 'askable');

    expect(screen.queryByText('Allow notifications')).not.toBeOnTheScreen();
  });

  test('is asked for once the shop is approved', async () => {
    const seller = await world.pendingShop();
    await showTab(seller, 'askable');

    await seller.review('approved');

    // The approval's notification fills the empty list, which mounts the banner anew.
    await waitFor(() => expect(screen.getByText('Allow notifications')).toBeOnTheScreen());
  });

  test('is granted through its banner', async () => {
    const phone = await showTab(await world.openShop(), 'askable');
    const banner = await screen.findByText('Allow notifications');

    await tap('Allow notifications');

    await untilGone(banner);
    expect(phone.notifications.permission).toBe('granted');
  });

  test('leads to the system’s settings once it is denied', async () => {
    await showTab(await world.openShop(), 'denied');

    await tap('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('is warned of until the seller returns with it granted', async () => {
    const phone = await showTab(await world.openShop(), 'denied');
    const warning = await screen.findByText('You will miss new-order alerts.');

    phone.notifications.permission = 'granted';
    phone.returnToApp();

    await untilGone(warning);
  });
});

describe('the offer to set up order alerts', () => {
  const NOTICE = 'Make sure that you hear orders';

  async function approveShopOnNewPhone() {
    const seller = await world.pendingShop();
    const phone = await showScreen(<NotificationsScreen />, {
      as: seller,
      prepare: ({ savePreferences }) => savePreferences({ alertsNoticeSeen: false }),
    });
    await seller.review('approved');
    return phone;
  }

  test('comes at approval, and leads to their screen', async () => {
    await approveShopOnNewPhone();

    await tap('Set up order alerts');

    expect(await destination()).toBe('/settings/alerts');
  });

  test('stays away once dismissed, after a restart too', async () => {
    const phone = await approveShopOnNewPhone();

    await tap('Dismiss');
    phone.notifications.permission = 'askable';
    await phone.restart();

    // This banner takes the notice's place, and only once the notice has been seen.
    await screen.findByText('Allow notifications');
    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });
});

describe('the screen', () => {
  test('stays on until the shop stops taking orders', async () => {
    const seller = await world.openShop();
    const phone = await showScreen(<Alerts />, { as: seller });
    await waitFor(() => expect(phone.isKeptAwake()).toBe(true));

    await seller.updateShop({ isOpen: false });

    await waitFor(() => expect(phone.isKeptAwake()).toBe(false));
  });

  test('may sleep when the seller prefers that', async () => {
    const seller = await world.openShop();
    await seller.placeOrder();

    const phone = await showScreen(<Alerts />, {
      as: seller,
      prepare: ({ savePreferences }) => savePreferences({ keepAwake: false }),
    });

    await screen.findByText(NEW_ORDER);
    expect(phone.isKeptAwake()).toBe(false);
  });
});

describe('a delivery that fails while the app is in front', () => {
  async function showFailure() {
    const seller = await world.openShop();
    const delivery = await bookDriver(seller);
    const phone = await showScreen(<Alerts />, { as: seller });
    await waitFor(() =>
      expect(phone.disk.rows.get('alerts/heard')).toContain('"knownNotificationIds":['),
    );
    await companyOf(world.anyone).report(delivery, 'failed');
    await screen.findByText('Delivery failed');
    return { phone, delivery };
  }

  test('sounds once', async () => {
    const { phone } = await showFailure();

    expect(phone.sound.chimes).toBe(1);
  });

  test('leads from its banner to the delivery', async () => {
    const { delivery } = await showFailure();

    await tap('View the delivery');

    expect(await destination()).toBe(`/delivery/${delivery.id}`);
  });
});
