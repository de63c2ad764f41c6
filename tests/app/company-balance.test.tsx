import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import BalanceScreen from '@warraq/mobile/app/(app)/balance';
import DeleteAccountScreen from '@warraq/mobile/app/(app)/settings/delete-account';
import { BalanceLink } from '@warraq/mobile/components/cash/BalanceLink';
import { locales } from '@warraq/mobile/i18n/locales';

import { ok } from '../support/caller';
import { fillIn, tap, world } from '../support/open-app';
import type { Seller } from '../support/seller';
import { destination, showScreen } from '../support/show-screen';
import { pay, takingsOf } from '../support/takings';

const PAYMENT_REQUEST = /^PUT \/cash\/payments/;
const untilEven = () => screen.findByText('You and the company are even');
const untilUnanswered = () => screen.findByText(locales.en.t('errors.noAnswer'));

/** The company owes it 13,000. */
async function shopThatIsOwed() {
  const seller = await world.openShop();
  await takingsOf(world, seller, 2_000).deliverOutsideOrder({ cashToCollect: 15_000 });
  return seller;
}

async function paymentsOf(seller: Seller) {
  const { items } = await ok(seller.api.get('/cash/balance'));
  return items.filter(({ kind }) => kind === 'payment').map(({ amount }) => amount);
}

describe('recording a payment', () => {
  async function showPaymentForm(seller: Seller) {
    const phone = await showScreen(<BalanceScreen />, { as: seller });
    await tap('Record a payment');
    await screen.findByText('Record it');
    return phone;
  }

  test('settles the whole balance once, though it is tapped twice', async () => {
    const seller = await shopThatIsOwed();
    await showPaymentForm(seller);
    const record = await screen.findByRole('button', { name: 'Record it', disabled: false });

    fireEvent.press(record);
    fireEvent.press(record);

    await untilEven();
    expect(await paymentsOf(seller)).toEqual([13_000]);
  });

  test('offers cash paid when the shop owes', async () => {
    const seller = await world.openShop();
    await takingsOf(world, seller, 2_000).deliverOutsideOrder({ cashToCollect: 0 });
    await showPaymentForm(seller);

    await tap('Record it');

    await untilEven();
    expect(await paymentsOf(seller)).toEqual([-2_000]);
  });

  test('needs a connection', async () => {
    const phone = await showPaymentForm(await shopThatIsOwed());
    act(() => phone.setAirplaneMode(true));

    await tap('Record it');

    expect(await untilUnanswered()).toBeOnTheScreen();
  });

  test('again after a lost reply records one payment, and says which', async () => {
    const seller = await shopThatIsOwed();
    const phone = await showPaymentForm(seller);
    phone.network.loseReply(PAYMENT_REQUEST);
    await tap('Record it');
    await untilUnanswered();

    await fillIn('Amount', '5,000');
    await tap('Record it');

    expect(await screen.findByText(/^Your earlier try had recorded 13,000/)).toBeOnTheScreen();
    expect(await paymentsOf(seller)).toEqual([13_000]);
  });

  test('offers what is left after a payment on another phone', async () => {
    const seller = await shopThatIsOwed();
    await showScreen(<BalanceScreen />, { as: seller });
    await screen.findByText('The company owes you');
    await pay(seller, { amount: 5_000 });

    await tap('Record a payment');
    await tap('Record it');

    await untilEven();
    expect(await paymentsOf(seller)).toEqual([8_000, 5_000]);
  });

  test('and then another records both', async () => {
    const seller = await shopThatIsOwed();
    await showPaymentForm(seller);
    await fillIn('Amount', '5,000');
    await tap('Record it');
    await screen.findByText(/^8,000.IQD$/);

    await tap('Record a payment');
    await tap('Record it');

    await untilEven();
    expect(await paymentsOf(seller)).toEqual([8_000, 5_000]);
  });
});

test('removing a wrong payment brings the balance back', async () => {
  const seller = await shopThatIsOwed();
  await pay(seller, { amount: 13_000 });
  await showScreen(<BalanceScreen />, { as: seller });

  await tap(/Cash received/);
  await tap('Remove it');

  await screen.findByText('The company owes you');
  expect(screen.getByText(/^13,000.IQD$/)).toBeOnTheScreen();
});

test('a statement lists the period’s days and payments, with notes as text', async () => {
  const seller = await shopThatIsOwed();
  await pay(seller, { amount: 5_000, note: '<i>0770 123 4567' });
  const phone = await showScreen(<BalanceScreen />, { as: seller });

  await tap('Share a statement');
  await tap('Share as a PDF');

  const lines = /\+13,000.*&lt;i&gt;\u20660770 123 4567\u2069.*−5,000.*Closing balance.*8,000/s;
  await waitFor(() =>
    expect(phone.documents.shared).toMatchObject([{ html: expect.stringMatching(lines) }]),
  );
});

test('the link shows what the company owes, and leads to the balance', async () => {
  await showScreen(<BalanceLink />, { as: await shopThatIsOwed() });

  await tap(/13,000/);

  expect(await destination()).toBe('/balance');
});

test('deleting the account warns of a balance', async () => {
  await showScreen(<DeleteAccountScreen />, { as: await shopThatIsOwed() });

  expect(await screen.findByText(/company still owes you 13,000/)).toBeOnTheScreen();
});
