import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { bookDriver, companyOf } from '../support/deliveries';
import { fillIn, openApp, tap, world } from '../support/open-app';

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
