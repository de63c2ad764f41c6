import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { baghdadDay, baghdadInstant, shiftDay } from '@warraq/domain/baghdad-time';
import { locales } from '@warraq/mobile/i18n/locales';
import { Linking } from 'react-native';

import { bookDriver, companyOf } from '../support/deliveries';
import { fillIn, openApp, tap, world } from '../support/open-app';
import { storedShop } from '../support/stored';
import { takingsOf } from '../support/takings';

describe('My profile', () => {
  test('today’s figures follow an order as it is delivered', async () => {
    const seller = await world.openShop();
    const order = await seller.orderIn('out_for_delivery');
    await openApp({ as: seller, at: '/profile' });
    const figures = await screen.findByHintText('Cash summary');
    await waitFor(() =>
      expect(figures).toHaveTextContent('0Delivered today0Sales, IQD1In progress'),
    );

    await seller.takeTo(order, 'delivered');

    await waitFor(() =>
      expect(figures).toHaveTextContent('1Delivered today1,500Sales, IQD0In progress'),
    );
  });

  test('choosing Arabic changes the screen and the shop’s language', async () => {
    const seller = await world.openShop();
    await openApp({ as: seller, at: '/profile' });

    await tap('Language');
    await tap('العربية', 'radio');

    expect(await screen.findByText('إعدادات المكتبة')).toBeOnTheScreen();
    await waitFor(async () => expect((await storedShop(seller)).language).toBe('ar'));
  });

  test('the chosen appearance outlives a restart', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/profile' });

    await tap('Appearance');
    await tap('Dark', 'radio');
    await phone.restart('/profile');

    expect(await screen.findByLabelText('Appearance')).toHaveAccessibilityValue({ text: 'Dark' });
  });

  test('the seller can let the screen sleep', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/profile' });
    await waitFor(() => expect(phone.isKeptAwake()).toBe(true));

    await tap('Keep the screen on', 'switch');

    await waitFor(() => expect(phone.isKeptAwake()).toBe(false));
  });

  test('Test sound sounds once', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/profile' });

    await tap('Test sound');

    expect(phone.sound).toMatchObject({ chimes: 1, ringing: false });
  });

  test('Call support dials the support number', async () => {
    const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const phone = await openApp({ as: await world.openShop(), at: '/profile' });

    await tap('Call support');

    expect(dial).toHaveBeenCalledWith(`tel:${phone.settings.supportPhone}`);
  });

  test('the page on data says that none is sold', async () => {
    await openApp({ as: await world.openShop(), at: '/profile' });

    await tap('Your data');

    expect(await screen.findByText('No sale of data')).toBeOnTheScreen();
  });

  test('signing out ends the session', async () => {
    const seller = await world.openShop();
    await openApp({ as: seller, at: '/profile' });

    await tap('Sign out');
    await tap('Yes, sign out');

    await screen.findByRole('button', { name: 'Create account' });
    await waitFor(async () => expect((await seller.api.get('/shop')).status).toBe(401));
  });

  test('signing out warns about unsent edits', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/profile' });
    act(() => phone.setAirplaneMode(true));
    await tap('Hours');
    await tap('Open on Friday', 'switch');
    await tap('Save');

    await tap('Sign out');

    expect(await screen.findByText('1 edit has not been sent')).toBeOnTheScreen();
  });
});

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
    return { seller, bar: new RegExp(` ${locales.en.format.date(day)}$`) };
  }

  test('the day’s figures add up own, driver and outside deliveries', async () => {
    const seller = await world.openShop();
    const takings = takingsOf(world, seller, 2_000);
    await takings.deliverMyself({ deliveryFee: 1_000 });
    await takings.deliverByDriver({ deliveryFee: 3_000 });
    await takings.deliverOutsideOrder({ cashToCollect: 15_000 });

    await openApp({ as: seller, at: '/cash' });

    await screen.findByText('2 orders delivered');
    await expectTogether('3,000', 'IQD', 'Sales in the app');
    await expectTogether('Cash you took', '2,500 IQD');
    await expectTogether('Collected by drivers', '19,500 IQD');
    await expectTogether('Less drivers’ fees', '4,000 IQD');
    await expectTogether('Owed to you', '15,500 IQD');
  });

  test('a fee with no cash behind it is owed by the shop', async () => {
    const seller = await world.openShop();
    await takingsOf(world, seller, 2_000).deliverOutsideOrder({ cashToCollect: 0 });

    await openApp({ as: seller, at: '/cash' });

    await expectTogether('You owe', '2,000 IQD');
  });

  test('a bar picks its day', async () => {
    const { seller, bar } = await shopThatDelivered(3);
    await openApp({ as: seller, at: '/cash' });
    await screen.findByText('Nothing delivered on this day');

    await tap(bar, 'radio');

    expect(await screen.findByText(/Omar Saad/)).toBeOnTheScreen();
  });

  test('an earlier week can be reached', async () => {
    const { seller, bar } = await shopThatDelivered(10);
    await openApp({ as: seller, at: '/cash' });

    await tap('Earlier week');
    await tap(bar, 'radio');

    expect(await screen.findByText(/Omar Saad/)).toBeOnTheScreen();
  });

  test('a row opens its order', async () => {
    const seller = await world.openShop();
    await takingsOf(world, seller).deliverByDriver({ customerName: 'Omar Saad' });
    await openApp({ as: seller, at: '/cash' });

    await tap(/Omar Saad/);

    expect(await screen.findByText('A4 notebook')).toBeOnTheScreen();
  });

  test('an outside order’s row opens its delivery', async () => {
    const seller = await world.openShop();
    await takingsOf(world, seller).deliverOutsideOrder();
    await openApp({ as: seller, at: '/cash' });

    await tap(/Outside order/);

    expect(await screen.findByText('Delivered to the customer')).toBeOnTheScreen();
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

describe('Delete account', () => {
  async function deleteWith(passcode: string) {
    await tap('Delete account');
    await fillIn('To continue, type DELETE', 'DELETE');
    await tap('Continue');
    await fillIn('Passcode', passcode);
    await tap('Delete my account');
  }

  async function shopWithDriver() {
    const seller = await world.openShop();
    await companyOf(world.anyone).behave({ mode: 'manual' });
    await bookDriver(seller);
    return seller;
  }

  test('the word and the passcode delete the shop and sign the phone out', async () => {
    const seller = await world.openShop();
    await openApp({ as: seller, at: '/profile' });

    await deleteWith(seller.passcode);

    await screen.findByRole('button', { name: 'Create account' });
    expect((await world.customer.get(`/customer/shops/${seller.shop.id}`)).status).toBe(404);
  });

  test('a lost reply still ends in the news that the account is deleted', async () => {
    const seller = await world.openShop();
    const phone = await openApp({ as: seller, at: '/profile' });
    phone.network.loseReply('DELETE /account');

    await deleteWith(seller.passcode);

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.queryByText(/session has ended/)).toBeNull();
  });

  test('a lost reply leaves nothing of the account on the phone, not even an unsent edit', async () => {
    const seller = await world.openShop();
    const phone = await openApp({ as: seller, at: '/profile' });
    phone.network.holdRequest('PUT /shop');
    await tap('Hours');
    await tap('Open on Friday', 'switch');
    await tap('Save');
    phone.network.loseReply('DELETE /account');

    await deleteWith(seller.passcode);

    await waitFor(() => expect(JSON.stringify([...phone.disk.rows])).not.toContain(seller.shop.id));
    expect(phone.keychain.token).toBeNull();
  });

  test('a lost request leaves the seller signed in, to try again', async () => {
    const seller = await world.openShop();
    const phone = await openApp({ as: seller, at: '/profile' });
    phone.network.loseRequest('DELETE /account');
    await deleteWith(seller.passcode);
    await screen.findByText(/^No connection/);

    await tap('Delete my account');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  test('in Arabic the word is the Arabic one', async () => {
    await openApp({ as: await world.openShop(), language: 'ar', at: '/settings/delete-account' });
    await fillIn(/اكتب كلمة/, 'DELETE');
    await tap('متابعة');
    await screen.findByText('اكتب الكلمة كما تظهر تماماً');

    await fillIn(/اكتب كلمة/, 'حذف');
    await tap('متابعة');

    expect(await screen.findByLabelText('الرمز السري')).toBeOnTheScreen();
  });

  test('a wrong passcode is refused on its field', async () => {
    await openApp({ as: await world.openShop(), at: '/profile' });

    await deleteWith('not-this-one');

    expect(await screen.findByText('The passcode is wrong')).toBeOnTheScreen();
  });

  test('the delivery in the way can be opened and cancelled, and then deletion goes through', async () => {
    const seller = await shopWithDriver();
    await openApp({ as: seller, at: '/profile' });
    await deleteWith(seller.passcode);
    await screen.findByText('The account cannot be deleted yet');

    await tap(/Outside order/);
    await tap('Cancel delivery');
    await tap('Yes, cancel it');
    await screen.findByText('The delivery was cancelled');
    await tap('Back');
    await tap('Delete my account');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  test('an own delivery in the way opens its order', async () => {
    const seller = await world.openShop();
    const order = await seller.orderIn('out_for_delivery');
    await openApp({ as: seller, at: '/profile' });
    await deleteWith(seller.passcode);

    await tap(new RegExp(`#${order.number}`));

    expect(await screen.findByRole('button', { name: 'Mark delivered' })).toBeOnTheScreen();
  });
});
