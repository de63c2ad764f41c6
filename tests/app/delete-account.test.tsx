import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import DeleteAccountScreen from '@warraq/mobile/app/(app)/settings/delete-account';

import { ok } from '../support/caller';
import { bookDriver, companyOf } from '../support/deliveries';
import { fillIn, openApp, tap, world } from '../support/open-app';
import { destination, showScreen } from '../support/show-screen';

describe('Delete account', () => {
  async function deleteWith(passcode: string) {
    await fillIn('To continue, type DELETE', 'DELETE');
    await tap('Continue');
    await fillIn('Passcode', passcode);
    await tap('Delete my account');
  }

  async function closeFriday() {
    await tap('Hours');
    await tap('Open on Friday', 'switch');
    await tap('Save');
  }

  async function shopWithDriver() {
    const seller = await world.openShop();
    await companyOf(world.anyone).behave({ mode: 'manual' });
    return { seller, delivery: await bookDriver(seller) };
  }

  test('the word and the passcode delete the shop and sign the phone out', async () => {
    const seller = await world.openShop();
    await openApp({ as: seller, at: '/profile' });

    await tap('Delete account');
    await deleteWith(seller.passcode);

    await screen.findByRole('button', { name: 'Create account' });
    expect((await world.customer.get(`/customer/shops/${seller.shop.id}`)).status).toBe(404);
  });

  test('a lost reply still ends in the news that the account is deleted', async () => {
    const seller = await world.openShop();
    const phone = await openApp({ as: seller, at: '/settings/delete-account' });
    phone.network.loseReply('DELETE /account');

    await deleteWith(seller.passcode);

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.queryByText(/session has ended/)).toBeNull();
  });

  test('a lost reply leaves nothing of the account on the phone, not even an unsent edit', async () => {
    const seller = await world.openShop();
    const phone = await openApp({ as: seller, at: '/profile' });
    const onDisk = () => JSON.stringify([...phone.disk.rows]);
    const edit = phone.network.holdRequest('PUT /shop');
    await closeFriday();
    await edit.reached;
    expect(onDisk()).toContain(seller.shop.id);
    phone.network.loseReply('DELETE /account');

    await tap('Delete account');
    await deleteWith(seller.passcode);

    await waitFor(() => expect(onDisk()).not.toContain(seller.shop.id));
    expect(phone.keychain.token).toBeNull();
  });

  test('a passcode reset after a try made offline ends the session, and keeps the edits', async () => {
    const seller = await world.openShop();
    const phone = await openApp({ as: seller, at: '/profile' });
    phone.setAirplaneMode(true);
    await closeFriday();
    await tap('Delete account');
    await deleteWith(seller.passcode);
    await screen.findByText(/^No connection/);
    const code = await world.requestCode(seller.phone, 'reset');
    await ok(
      world.anyone.post('/auth/reset', { phone: seller.phone, code, passcode: 'ink-well9' }),
    );

    phone.setAirplaneMode(false);
    await waitFor(() => expect(phone.network.requests.join()).toContain('GET /account/deletion'));
    await screen.findByText(/session has ended/);
    await tap('Sign in');
    await fillIn('Phone number', seller.phone);
    await fillIn('Passcode', 'ink-well9');
    await tap('Sign in');

    await waitFor(async () => {
      const { hours } = await ok(world.customer.get(`/customer/shops/${seller.shop.id}`));
      expect(hours).toContainEqual(expect.objectContaining({ closed: true }));
    });
  });

  test('a lost request leaves the seller signed in, to try again', async () => {
    const seller = await world.openShop();
    const phone = await openApp({ as: seller, at: '/settings/delete-account' });
    phone.network.loseRequest('DELETE /account');
    await deleteWith(seller.passcode);
    await screen.findByText(/^No connection/);

    await tap('Delete my account');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  async function confirmInArabicWith(word: string) {
    await showScreen(<DeleteAccountScreen />, { as: await world.openShop(), language: 'ar' });
    await fillIn(/اكتب كلمة/, word);
    await tap('متابعة');
  }

  test('in Arabic the English word is refused', async () => {
    await confirmInArabicWith('DELETE');

    expect(await screen.findByText('اكتب الكلمة كما تظهر تماماً')).toBeOnTheScreen();
  });

  test('in Arabic the Arabic word leads on to the passcode', async () => {
    await confirmInArabicWith('حذف');

    expect(await screen.findByLabelText('الرمز السري')).toBeOnTheScreen();
  });

  test('a wrong passcode is refused on its field', async () => {
    await showScreen(<DeleteAccountScreen />, { as: await world.openShop() });

    await deleteWith('not-this-one');

    expect(await screen.findByText('The passcode is wrong')).toBeOnTheScreen();
  });

  test('a driver’s delivery in the way can be opened', async () => {
    const { seller, delivery } = await shopWithDriver();
    await showScreen(<DeleteAccountScreen />, { as: seller });
    await deleteWith(seller.passcode);

    await tap(/Noor Hassan/);

    expect(await destination()).toBe(`/delivery/${delivery.id}`);
  });

  test('deletion goes through once the delivery in the way is cancelled', async () => {
    const { seller, delivery } = await shopWithDriver();
    await openApp({ as: seller, at: '/settings/delete-account' });
    await deleteWith(seller.passcode);
    await screen.findByText('The account cannot be deleted yet');
    await ok(seller.api.post(`/deliveries/${delivery.id}/cancel`));

    await tap('Delete my account');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  test('an own delivery in the way opens its order', async () => {
    const seller = await world.openShop();
    const order = await seller.orderIn('out_for_delivery');
    await showScreen(<DeleteAccountScreen />, { as: seller });
    await deleteWith(seller.passcode);

    await tap(new RegExp(`#${order.number}`));

    expect(await destination()).toBe(`/order/${order.id}`);
  });
});
