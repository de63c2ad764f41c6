import { describe, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { baghdadDay, baghdadInstant, shiftDay } from '@warraq/domain/baghdad-time';
import CashScreen from '@warraq/mobile/app/(app)/cash';
import { locales } from '@warraq/mobile/i18n/locales';

import { deliveriesOf } from '../support/deliveries';
import { openApp, tap, world } from '../support/open-app';
import { destination, showScreen } from '../support/show-screen';
import { takingsOf } from '../support/takings';

describe('Cash summary', () => {
  /** Waits until the screen shows these texts one right after the other. */
  function expectTogether(...texts: string[]) {
    return waitFor(() => expect(screen.root).toHaveTextContent(texts.join(''), { exact: false }));
  }

  async function shopThatDelivered(daysAgo: number) {
    const day = shiftDay(baghdadDay(new Date()), -daysAgo);
    const seller = await world.openShop();
    await world.setClock(baghdadInstant(day, '12:00'));
    await takingsOf(world, seller).deliverMyself({ customerName: 'Omar Saad' });
    await world.setClock(null);
    return { seller, day, bar: new RegExp(` ${locales.en.format.date(day)}$`) };
  }

  test('the day’s figures add up own, driver and outside deliveries', async () => {
    const seller = await world.openShop();
    const takings = takingsOf(world, seller, 2_000);
    await takings.deliverMyself({ deliveryFee: 1_000 });
    await takings.deliverByDriver({ deliveryFee: 3_000 });
    await takings.deliverOutsideOrder({ cashToCollect: 15_000 });

    await showScreen(<CashScreen />, { as: seller });

    await screen.findByText('2 orders delivered');
    await expectTogether('3,000', 'IQD', 'Sales in the app');
    await expectTogether('All cash collected', '22,000 IQD');
    await expectTogether('Cash you took', '2,500 IQD');
    await expectTogether('Collected by drivers', '19,500 IQD');
    await expectTogether('Less drivers’ fees', '4,000 IQD');
    await expectTogether('Yours from this day', '15,500 IQD');
  });

  test('a fee with no cash behind it is owed by the shop', async () => {
    const seller = await world.openShop();
    await takingsOf(world, seller, 2_000).deliverOutsideOrder({ cashToCollect: 0 });

    await showScreen(<CashScreen />, { as: seller });

    await expectTogether('You owe for this day', '2,000 IQD');
  });

  test('a bar picks its day', async () => {
    const { seller, bar } = await shopThatDelivered(3);
    await showScreen(<CashScreen />, { as: seller });
    await screen.findByText('Nothing delivered on this day');

    await tap(bar, 'radio');

    expect(await screen.findByText(/Omar Saad/)).toBeOnTheScreen();
  });

  test('a link opens its day', async () => {
    const { seller, day } = await shopThatDelivered(10);

    await showScreen(<CashScreen />, { as: seller, params: { day } });

    expect(await screen.findByText(/Omar Saad/)).toBeOnTheScreen();
  });

  test('an earlier week can be reached', async () => {
    const { seller, bar } = await shopThatDelivered(10);
    await showScreen(<CashScreen />, { as: seller });

    await tap('Earlier week');
    await tap(bar, 'radio');

    expect(await screen.findByText(/Omar Saad/)).toBeOnTheScreen();
  });

  test('a row opens its order', async () => {
    const seller = await world.openShop();
    await takingsOf(world, seller).deliverByDriver({ customerName: 'Omar Saad' });
    await showScreen(<CashScreen />, { as: seller });

    await tap(/Omar Saad/);

    const [{ orderId }] = await deliveriesOf(seller);
    expect(await destination()).toBe(`/order/${orderId}`);
  });

  test('an outside order’s row opens its delivery', async () => {
    const seller = await world.openShop();
    await takingsOf(world, seller).deliverOutsideOrder();
    await showScreen(<CashScreen />, { as: seller });

    await tap(/Outside order/);

    const [{ id }] = await deliveriesOf(seller);
    expect(await destination()).toBe(`/delivery/${id}`);
  });

  test('offline, it opens with the figures that My profile had loaded', async () => {
    const { seller } = await shopThatDelivered(0);
    const phone = await openApp({ as: seller, at: '/profile' });
    await screen.findByText('1,500');
    act(() => phone.setAirplaneMode(true));

    await tap('Cash summary');

    expect(await screen.findByText('1 order delivered')).toBeOnTheScreen();
  });
});
