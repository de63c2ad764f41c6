import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ok } from '../support/caller';
import { bookDriver, companyOf } from '../support/deliveries';
import { goTo, openApp, tap, world } from '../support/open-app';
import type { FakePhone } from '../support/phone/fake-phone';
import type { Seller } from '../support/seller';

function sendNote(seller: Seller, title = 'Eid hours') {
  const note = { shopId: seller.shop.id, title, body: 'Drivers stop at 6 PM during Eid.' };
  return ok(world.backOffice.post('/admin/notes', note));
}

async function openNotifications(seller: Seller, prepare?: (phone: FakePhone) => unknown) {
  const phone = await openApp({ as: seller, at: '/notifications', prepare });
  await screen.findByText(/unread|up to date/);
  return phone;
}

function gone(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

function expectUnread(seller: Seller, kinds: string[]) {
  return waitFor(async () => {
    const unread = (await seller.notifications()).filter(({ read }) => !read);
    expect(unread.map(({ kind }) => kind)).toEqual(kinds);
  });
}

describe('the Notifications tab', () => {
  test('shows a new note as unread, on its badge too', async () => {
    const seller = await world.pendingShop();
    await openNotifications(seller);

    await sendNote(seller);

    expect(await screen.findByRole('button', { name: /^Unread, Eid hours/ })).toBeOnTheScreen();
    const tab = screen.getByRole('tab', { name: 'Notifications' });
    await waitFor(() => expect(tab).toHaveAccessibilityValue({ text: '1' }));
  });

  test('groups by Baghdad day, newest first', async () => {
    await world.setClock('2020-03-01T20:59:00Z');
    const seller = await world.pendingShop();
    await sendNote(seller, 'Before midnight');
    await world.setClock('2020-03-01T21:00:00Z');
    await sendNote(seller, 'After midnight');

    await openNotifications(seller);

    expect(screen.getAllByText(/midnight|2020/).map(({ children }) => children.join())).toEqual([
      '2 Mar 2020',
      'After midnight',
      '1 Mar 2020',
      'Before midnight',
    ]);
  });

  test('asks for the next page at the end of the list', async () => {
    const seller = await world.pendingShop();
    await Promise.all(Array.from({ length: 21 }, () => sendNote(seller)));
    const phone = await openNotifications(seller);

    fireEvent((await screen.findAllByText('Eid hours'))[0], 'endReached');

    await waitFor(() =>
      expect(phone.network.requests.join()).toContain('GET /notifications?cursor='),
    );
  });

  test('marks everything read', async () => {
    const seller = await world.pendingShop();
    await sendNote(seller);
    await openNotifications(seller);

    await tap('Mark all read');

    expect(await screen.findByRole('button', { name: /^Eid hours,/ })).toBeOnTheScreen();
    expect(await screen.findByText('You are up to date')).toBeOnTheScreen();
  });

  test('marks a note read when it is opened', async () => {
    const seller = await world.pendingShop();
    await sendNote(seller);
    await openNotifications(seller);

    await tap(/Eid hours/);

    await waitFor(async () => expect(await seller.notifications()).toMatchObject([{ read: true }]));
  });

  test('opens a listed note offline, after a restart', async () => {
    const seller = await world.pendingShop();
    await sendNote(seller);
    const phone = await openNotifications(seller);

    phone.setAirplaneMode(true);
    await phone.restart('/notifications');
    await tap(/Eid hours/);

    expect(await screen.findByRole('heading', { name: 'Eid hours' })).toBeOnTheScreen();
  });

  test('opens the order that an entry is about', async () => {
    const seller = await world.openShop();
    await seller.orderIn('accepted');
    await openNotifications(seller);

    await tap(/New order/);

    expect(await screen.findByRole('button', { name: 'Start preparing' })).toBeOnTheScreen();
  });

  test('keeps an order number left to right inside an Arabic line', async () => {
    const seller = await world.openShop({ language: 'ar' });
    const company = companyOf(world.anyone);
    await company.behave({ mode: 'manual' });
    const order = await seller.orderIn('ready');
    await company.report(await bookDriver(seller, { orderId: order.id }), 'assigned');

    await openApp({ as: seller, at: '/notifications', language: 'ar' });

    expect(await screen.findByText(/^طلب \u2066#1\u2069 ·/)).toBeOnTheScreen();
  });

  test("rewords old entries when the shop's language changes", async () => {
    const seller = await world.openShop();
    await openNotifications(seller);

    await seller.updateShop({ language: 'ar' });

    expect(await screen.findByText('تم اعتماد مكتبتك')).toBeOnTheScreen();
  });
});

describe('a notification becomes read', () => {
  async function openAssignedDelivery() {
    const seller = await world.openShop();
    const company = companyOf(world.anyone);
    await company.behave({ mode: 'manual' });
    const delivery = await bookDriver(seller);
    await company.report(delivery, 'assigned');
    await openNotifications(seller);
    await goTo(`/delivery/${delivery.id}`);
    return { seller, company, delivery };
  }

  test('when its order is opened', async () => {
    const seller = await world.openShop();
    const order = await seller.placeOrder();
    await openNotifications(seller);

    await tap('You have a new order');

    await screen.findByText(order.customerName);
    await expectUnread(seller, ['approval']);
  });

  test('when its delivery is opened', async () => {
    const { seller } = await openAssignedDelivery();

    await expectUnread(seller, ['approval']);
  });

  test('when its step appears on the open delivery', async () => {
    const { seller, company, delivery } = await openAssignedDelivery();
    await expectUnread(seller, ['approval']);

    await company.report(delivery, 'picked_up');

    await expectUnread(seller, ['approval']);
  });
});

describe('an order alert', () => {
  async function ringingPhone() {
    const seller = await world.openShop();
    const phone = await openNotifications(seller);
    const order = await seller.placeOrder();
    await waitFor(() => expect(phone.notifications.shown).toHaveLength(1));
    await waitFor(() => expect(phone.sound.ringing).toBe(true));
    return { seller, phone, order };
  }

  test('opens the order from its banner, which stops the ringing', async () => {
    const { phone } = await ringingPhone();

    await tap('You have a new order');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
    expect(phone.sound.ringing).toBe(false);
  });

  test("opens the order from the system's notification", async () => {
    const { phone } = await ringingPhone();

    act(() => phone.notifications.tap(phone.notifications.shown[0]));

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  test('stops at Silence', async () => {
    const { phone } = await ringingPhone();

    await tap('Silence');

    await gone('You have a new order');
    expect(phone.sound.ringing).toBe(false);
  });

  test('leads from a cancellation to its order, and then leaves', async () => {
    const { order } = await ringingPhone();
    await ok(world.customer.post(`/customer/orders/${order.id}/cancel`, {}));

    await tap('Show the order');

    expect(await screen.findByText(order.customerName)).toBeOnTheScreen();
    await gone('Show the order');
  });

  async function cancelOrderOnScreen() {
    const { seller, phone, order } = await ringingPhone();
    await tap('You have a new order');
    await expectUnread(seller, ['approval']);
    await ok(world.customer.post(`/customer/orders/${order.id}/cancel`, {}));
    return { seller, phone };
  }

  test('sounds for the cancellation of the order on screen', async () => {
    const { phone } = await cancelOrderOnScreen();

    await waitFor(() => expect(phone.sound.chimes).toBe(1));
  });

  test('counts the cancellation of the order on screen as read', async () => {
    const { seller } = await cancelOrderOnScreen();

    await expectUnread(seller, ['approval']);
  });

  test('rings on returning to the app when no message got through', async () => {
    const seller = await world.openShop();
    const phone = await openNotifications(seller, ({ network }) => network.setLiveLinkDown(true));
    await seller.placeOrder();

    phone.returnToApp();

    await waitFor(() => expect(phone.sound.ringing).toBe(true));
  });
});

describe('setting alerts up', () => {
  test('asks for permission only once the shop can get orders', async () => {
    const seller = await world.pendingShop();
    const phone = await openNotifications(
      seller,
      ({ notifications }) => (notifications.permission = 'askable'),
    );
    expect(screen.queryByText('Allow notifications')).toBeNull();

    await seller.review('approved');
    await tap('Allow notifications');

    await gone('Allow notifications');
    expect(phone.notifications.permission).toBe('granted');
  });

  test("offers the system's settings when permission is denied", async () => {
    await openNotifications(
      await world.openShop(),
      ({ notifications }) => (notifications.permission = 'denied'),
    );

    await tap('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('warns of missed alerts until the seller returns with permission', async () => {
    const phone = await openNotifications(
      await world.openShop(),
      ({ notifications }) => (notifications.permission = 'denied'),
    );
    await screen.findByText('You will miss new-order alerts.');

    phone.notifications.permission = 'granted';
    phone.returnToApp();

    await gone('You will miss new-order alerts.');
  });

  test('says once, at approval, that a closed app cannot ring', async () => {
    const seller = await world.pendingShop();
    const phone = await openNotifications(seller, (fresh) =>
      fresh.savePreferences({ alertsNoticeSeen: false }),
    );

    await seller.review('approved');
    await tap('Got it');
    await phone.restart('/notifications');

    await screen.findByText('Your shop is approved');
    expect(screen.queryByText('Keep Warraq open to hear orders')).toBeNull();
  });

  test('keeps the screen on only while the shop takes orders', async () => {
    const seller = await world.openShop();
    const phone = await openNotifications(seller);
    expect(phone.isKeptAwake()).toBe(true);

    await seller.updateShop({ isOpen: false });

    await waitFor(() => expect(phone.isKeptAwake()).toBe(false));
  });

  test('lets the screen sleep when the seller prefers that', async () => {
    const phone = await openNotifications(await world.openShop(), (fresh) =>
      fresh.savePreferences({ keepAwake: false }),
    );

    expect(phone.isKeptAwake()).toBe(false);
  });
});
