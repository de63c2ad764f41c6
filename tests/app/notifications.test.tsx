import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import NotificationsScreen from '@warraq/mobile/app/(app)/(tabs)/notifications';
import NoteScreen from '@warraq/mobile/app/(app)/note/[id]';

import { ok } from '../support/caller';
import { bookDriver, companyOf } from '../support/deliveries';
import { goTo, openApp, tap, world } from '../support/open-app';
import type { Seller } from '../support/seller';
import { destination, showScreen } from '../support/show-screen';

function sendNote(seller: Seller, title = 'Eid hours') {
  const note = { shopId: seller.shop.id, title, body: 'Drivers stop at 6 PM during Eid.' };
  return ok(world.backOffice.post('/admin/notes', note));
}

async function showNotifications(seller: Seller) {
  const phone = await showScreen(<NotificationsScreen />, { as: seller });
  await screen.findByText(/unread|up to date/);
  return phone;
}

describe('the Notifications tab', () => {
  test('shows a new note as unread', async () => {
    const seller = await world.pendingShop();
    await showNotifications(seller);

    await sendNote(seller);

    expect(await screen.findByRole('button', { name: /^Unread, Eid hours/ })).toBeOnTheScreen();
  });

  test('counts a new note on its badge', async () => {
    const seller = await world.pendingShop();
    await openApp({ as: seller, at: '/notifications' });
    const tab = await screen.findByRole('tab', { name: 'Notifications' });

    await sendNote(seller);

    await waitFor(() => expect(tab).toHaveAccessibilityValue({ text: '1' }));
  });

  test('groups by Baghdad day, newest first', async () => {
    await world.setClock('2020-03-01T20:59:00Z');
    const seller = await world.pendingShop();
    await sendNote(seller, 'Before midnight');
    await world.setClock('2020-03-01T21:00:00Z');
    await sendNote(seller, 'After midnight');

    await showNotifications(seller);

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
    const phone = await showNotifications(seller);

    fireEvent((await screen.findAllByText('Eid hours'))[0], 'endReached');

    await waitFor(() =>
      expect(phone.network.requests).toContainEqual(
        expect.stringMatching(/^GET \/notifications\?.*cursor=/),
      ),
    );
  });

  test('marks everything read', async () => {
    const seller = await world.pendingShop();
    await sendNote(seller);
    await showNotifications(seller);

    await tap('Mark all read');

    expect(await screen.findByRole('button', { name: /^Eid hours,/ })).toBeOnTheScreen();
    expect(await screen.findByText('You are up to date')).toBeOnTheScreen();
  });

  test('opens a listed note offline, after a restart', async () => {
    const seller = await world.pendingShop();
    await sendNote(seller);
    const phone = await openApp({ as: seller, at: '/notifications' });
    await screen.findByText('Eid hours');

    phone.setAirplaneMode(true);
    await phone.restart('/notifications');
    await tap(/Eid hours/);

    expect(await screen.findByRole('heading', { name: 'Eid hours' })).toBeOnTheScreen();
  });

  test('opens the order that an entry is about', async () => {
    const seller = await world.openShop();
    const order = await seller.orderIn('accepted');
    await showNotifications(seller);

    await tap(/New order/);

    expect(await destination()).toBe(`/order/${order.id}`);
  });

  test('keeps an order number left to right inside an Arabic line', async () => {
    const seller = await world.openShop({ language: 'ar' });
    const company = companyOf(world.anyone);
    await company.behave({ mode: 'manual' });
    const order = await seller.orderIn('ready');
    await company.report(await bookDriver(seller, { orderId: order.id }), 'assigned');

    await showScreen(<NotificationsScreen />, { as: seller, language: 'ar' });

    expect(await screen.findByText(/^طلب \u2066#1\u2069 ·/)).toBeOnTheScreen();
  });

  test('words an Arabic shop’s entries in English on an English phone', async () => {
    await showNotifications(await world.openShop({ language: 'ar' }));

    expect(screen.getByText('Your shop is approved')).toBeOnTheScreen();
  });

  test('rewords old entries when the seller changes the language', async () => {
    await openApp({ as: await world.openShop(), at: '/notifications' });
    await screen.findByText('Your shop is approved');

    await tap('My profile', 'tab');
    await tap('Language');
    await tap('العربية', 'radio');
    goTo('/notifications');

    expect(await screen.findByText('تم اعتماد مكتبتك')).toBeOnTheScreen();
  });
});

describe('a note', () => {
  async function showLatestNote(seller: Seller) {
    const [{ id }] = await seller.notifications();
    await showScreen(<NoteScreen />, { as: seller, params: { id } });
  }

  test('leads from a rejection to the shop’s settings', async () => {
    const seller = await world.pendingShop();
    await seller.review('rejected', 'The pin is in the river.');
    await showLatestNote(seller);

    await tap('Edit and resubmit');

    expect(await destination()).toBe('/settings/shop');
  });

  test('keeps the groups of a phone number in order inside Arabic', async () => {
    const seller = await world.pendingShop();
    await sendNote(seller, 'اتصل على 0770 123 4567');

    await showLatestNote(seller);

    expect(await screen.findByText('اتصل على \u20660770 123 4567\u2069')).toBeOnTheScreen();
  });
});

describe('a notification becomes read', () => {
  async function openOnceSynced(seller: Seller, path: string) {
    await openApp({ as: seller, at: '/notifications' });
    await screen.findByText(/unread/);
    goTo(path);
  }

  /** Waits until just the notifications with these titles are read, newest first. */
  function untilRead(seller: Seller, titles: RegExp[]) {
    return waitFor(async () => {
      const readOnes = (await seller.notifications()).filter(({ read }) => read);
      expect(readOnes).toMatchObject(
        titles.map((title) => ({ title: expect.stringMatching(title) })),
      );
    });
  }

  async function openAssignedDelivery() {
    const seller = await world.openShop();
    const company = companyOf(world.anyone);
    await company.behave({ mode: 'manual' });
    const delivery = await bookDriver(seller);
    await company.report(delivery, 'assigned');
    await openOnceSynced(seller, `/delivery/${delivery.id}`);
    return { seller, company, delivery };
  }

  test('when its note is opened', async () => {
    const seller = await world.pendingShop();
    await sendNote(seller);
    const [{ id }] = await seller.notifications();

    await showScreen(<NoteScreen />, { as: seller, params: { id } });

    await untilRead(seller, [/Eid hours/]);
  });

  test('when its order is opened', async () => {
    const seller = await world.openShop();
    const order = await seller.placeOrder();

    await openOnceSynced(seller, `/order/${order.id}`);

    await untilRead(seller, [/New order/]);
  });

  test('when its delivery is opened', async () => {
    const { seller } = await openAssignedDelivery();

    await untilRead(seller, [/Driver assigned/]);
  });

  test('when its step appears on the open delivery', async () => {
    const { seller, company, delivery } = await openAssignedDelivery();
    await untilRead(seller, [/Driver assigned/]);

    await company.report(delivery, 'picked_up');

    await untilRead(seller, [/Picked up/, /Driver assigned/]);
  });

  test('when its cancellation appears on the open order', async () => {
    const seller = await world.openShop();
    const order = await seller.placeOrder();
    await openOnceSynced(seller, `/order/${order.id}`);
    await untilRead(seller, [/New order/]);

    await ok(world.customer.post(`/customer/orders/${order.id}/cancel`));

    await untilRead(seller, [/cancelled/, /New order/]);
  });
});
