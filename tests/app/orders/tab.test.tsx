import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { baghdadDay, baghdadInstant, shiftDay } from '@warraq/domain/baghdad-time';
import OrdersScreen from '@warraq/mobile/app/(app)/(tabs)/orders';
import OrderSearchScreen from '@warraq/mobile/app/(app)/order/search';
import { addMinutes } from 'date-fns/addMinutes';
import { RefreshControl } from 'react-native';

import { ok } from '../../support/caller';
import { fillIn, openApp, tap, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import type { Seller } from '../../support/seller';
import { destination, showScreen } from '../../support/show-screen';

const findCard = (name: string | RegExp) => screen.findByRole('button', { name });

describe('the lists', () => {
  test('a card has the number, the customer, the time, the item count, the total and the status', async () => {
    const seller = await world.openShop();
    const { id } = await seller.addProduct();
    const { number } = await seller.placeOrder({ items: [{ productId: id, qty: 3 }] });

    await showScreen(<OrdersScreen />, { as: seller });

    expect(await findCard('Review order')).toHaveTextContent(
      new RegExp(`#${number}.*Zainab Ali.*[AP]M · 3 items · 7,500 IQD.*New`),
    );
  });

  test('new orders start with the longest wait, which the card names', async () => {
    const seller = await world.openShop();
    await world.setClock(addMinutes(new Date(), -130));
    await seller.placeOrder({ customerName: 'Omar Saad' });
    await world.setClock(null);
    await seller.placeOrder();

    await showScreen(<OrdersScreen />, { as: seller });

    const [first] = await screen.findAllByRole('button', { name: 'Review order' });
    expect(first).toHaveTextContent(/Omar Saad.*New · 2 hr/);
  });

  test('New and Active count their orders', async () => {
    const seller = await world.openShop();
    await seller.placeOrder();
    await seller.orderIn('accepted');
    await seller.orderIn('ready');

    await showScreen(<OrdersScreen />, { as: seller });

    expect(await screen.findByRole('tab', { name: 'Active · 2' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'New' })).toHaveTextContent('New1');
  });

  test('the end of Done brings its next page', async () => {
    const seller = await world.openShop();
    const items = [{ productId: (await seller.addProduct()).id, qty: 1 }];
    const orders = await Promise.all(
      Array.from({ length: 21 }, () => seller.placeOrder({ items })),
    );
    await Promise.all(
      orders.map(({ id }) => ok(world.customer.post(`/customer/orders/${id}/cancel`))),
    );
    const { network } = await showScreen(<OrdersScreen />, { as: seller });
    await tap('Done', 'tab');

    fireEvent((await screen.findAllByText('Zainab Ali'))[0], 'endReached');

    await waitFor(() =>
      expect(network.requests).toContainEqual(expect.stringMatching(/segment=done&cursor=/)),
    );
  });

  test('an approved shop with no products is led to its menu', async () => {
    await showScreen(<OrdersScreen />, { as: await world.openShop() });

    await tap('Fill your menu');

    expect(await destination()).toBe('/menu');
  });

  test('pulling the list down fetches it again', async () => {
    const seller = await world.openShop();
    const { network } = await showScreen(<OrdersScreen />, {
      as: seller,
      prepare: (phone) => phone.network.setLiveLinkDown(true),
    });
    await screen.findByText('No new orders');
    network.holdRequest('GET /sync');
    await seller.placeOrder();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await findCard('Review order')).toBeOnTheScreen();
  });

  test('an order that was only ever listed opens offline after a restart', async () => {
    const seller = await world.openShop();
    await seller.placeOrder();
    const phone = await openApp({ as: seller });
    await findCard('Review order');

    phone.setAirplaneMode(true);
    await phone.restart();
    await tap('Review order');

    expect(await screen.findByRole('button', { name: 'Call Zainab Ali' })).toBeOnTheScreen();
  });

  test('offline, an order opens as its list last had it, not as it was last opened', async () => {
    const seller = await world.openShop();
    const order = await seller.placeOrder();
    const phone = await openApp({ as: seller, at: `/order/${order.id}` });
    await screen.findByText('Cash total');
    await tap('Back');
    await seller.takeTo(order, 'preparing');
    await tap(/^Active/, 'tab');
    await findCard('Preparing');

    phone.setAirplaneMode(true);
    await tap('Preparing');

    expect(await screen.findByRole('button', { name: 'Mark ready' })).toBeOnTheScreen();
  });

  test.each(['suspended', 'rejected'] as const)(
    'a %s shop still sees the orders that it has',
    async (status) => {
      const seller = await world.openShop();
      await seller.placeOrder();
      const shop = await seller.review(status, 'Unpaid fees');

      await showScreen(<OrdersScreen />, { as: { token: seller.token, shop } });

      expect(await findCard('Review order')).toBeOnTheScreen();
    },
  );

  test('a shop that is rejected after trading keeps Done and search', async () => {
    const seller = await world.openShop();
    await seller.orderIn('delivered');
    const shop = await seller.review('rejected', 'Unpaid fees');
    await showScreen(<OrdersScreen />, { as: { token: seller.token, shop } });

    await tap('Done', 'tab');

    expect(await findCard('Delivered')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search orders' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function searchFor(text: string, seller: Seller) {
    const clock = startPhoneClock();
    await showScreen(<OrderSearchScreen />, { as: seller });
    await fillIn('Number, name or phone', text);
    await clock.skip(1);
  }

  test('it opens from the lists', async () => {
    await showScreen(<OrdersScreen />, { as: await world.openShop() });

    await tap('Search orders');

    expect(await destination()).toBe('/order/search');
  });

  test('a phone typed in Arabic digits finds that customer’s past order alone', async () => {
    const seller = await world.openShop();
    await seller.orderIn('delivered', { customerName: 'Omar Saad', customerPhone: '07801234567' });
    await seller.orderIn('delivered');

    await searchFor('٠٧٨٠ ١٢٣', seller);

    expect(await findCard('Omar Saad')).toBeOnTheScreen();
    expect(screen.queryByText('Zainab Ali')).not.toBeOnTheScreen();
  });

  test('a search that matches nothing says so', async () => {
    await searchFor('#99 & more', await world.openShop());

    expect(await screen.findByText('No orders match')).toBeOnTheScreen();
  });
});

describe('the open switch', () => {
  const shopFront = ({ shop }: Seller) => ok(world.customer.get(`/customer/shops/${shop.id}`));

  async function pausedShop() {
    const seller = await world.openShop();
    const phone = await showScreen(<OrdersScreen />, { as: seller });
    await tap('Taking orders', 'switch');
    await screen.findByText('Customers see your shop as closed');
    return { seller, phone };
  }

  function openingIn(days: number, { shop }: Seller) {
    return baghdadInstant(shiftDay(baghdadDay(new Date()), days), shop.hours[0].opensAt);
  }

  test('one tap closes the shop to customers', async () => {
    const { seller } = await pausedShop();

    expect(await shopFront(seller)).toMatchObject({ acceptingOrders: false, nextOpensAt: null });
  });

  test('a second tap opens it again', async () => {
    const { seller } = await pausedShop();

    await tap('Taking orders', 'switch');
    await screen.findByText(/^Open until/);

    expect(await shopFront(seller)).toMatchObject({ acceptingOrders: true });
  });

  test('an unsent pause does not make the empty list say that the shop is closed', async () => {
    const phone = await showScreen(<OrdersScreen />, { as: await world.openShop() });
    await screen.findByText('No new orders');
    phone.setAirplaneMode(true);

    await tap('Taking orders', 'switch');

    await screen.findByText(/Customers may still order/);
    expect(screen.getByText('Your phone rings when a customer orders.')).toBeOnTheScreen();
  });

  test('a shop that is switched on but outside its hours is offered the hours', async () => {
    const seller = await world.openShop();
    await seller.addProduct();
    await seller.updateShop({ hours: seller.shop.hours.map((day) => ({ ...day, closed: true })) });
    await showScreen(<OrdersScreen />, { as: seller });

    await tap('Change the hours');

    expect(await destination()).toBe('/settings/hours');
  });

  test('a pause that has not reached the server says so', async () => {
    const phone = await showScreen(<OrdersScreen />, { as: await world.openShop() });
    phone.setAirplaneMode(true);

    await tap('Taking orders', 'switch');

    expect(await screen.findByText(/Customers may still order/)).toBeOnTheScreen();
    expect(screen.queryByText('Paused')).not.toBeOnTheScreen();
  });

  test.each([
    ['In 30 minutes', 30],
    ['In an hour', 60],
  ])('"%s" reopens the shop on time, with the phone away', async (choice, minutes) => {
    const { seller, phone } = await pausedShop();
    await tap('Choose when to reopen');
    await tap(choice);
    await screen.findByText(/^Paused until/);
    phone.setAirplaneMode(true);

    await world.setClock(addMinutes(new Date(), minutes - 1));
    const justBefore = await shopFront(seller);
    await world.setClock(addMinutes(new Date(), minutes));

    expect(justBefore).toMatchObject({ acceptingOrders: false });
    expect(await shopFront(seller)).toMatchObject({ acceptingOrders: true });
  });

  test('customers see when a pause until a date ends', async () => {
    const { seller, phone } = await pausedShop();
    const opening = openingIn(10, seller);

    await tap('Choose when to reopen');
    await tap('On a date');
    act(() => phone.datePicker().onPick(baghdadDay(opening)));
    await screen.findByText(/^Paused until/);

    expect(await shopFront(seller)).toMatchObject({ nextOpensAt: opening.toISOString() });
  });

  test('a pause’s end can be taken away again', async () => {
    const seller = await world.openShop();
    await seller.updateShop({ pausedUntil: openingIn(3, seller).toISOString() });
    await showScreen(<OrdersScreen />, { as: seller });

    await tap('Change when to reopen');
    await tap('When I switch orders on');
    await screen.findByText('Customers see your shop as closed');

    expect(await shopFront(seller)).toMatchObject({ acceptingOrders: false, nextOpensAt: null });
  });
});
