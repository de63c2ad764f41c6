import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { ok } from '../support/caller';
import { openApp, tap, world } from '../support/open-app';
import { startPhoneClock } from '../support/phone-clock';

const SUNDAY_NOON = '2027-01-10T12:00:00+03:00';

test('check 11: with Sunday set to closed, an open shop is closed to customers on Sunday', async () => {
  await world.setClock(SUNDAY_NOON);
  startPhoneClock(new Date(SUNDAY_NOON));
  const seller = await world.pendingShop();
  const shop = await seller.review('approved');
  const shopFront = () => ok(world.customer.get(`/customer/shops/${shop.id}`));
  await openApp({ as: { ...seller, shop } });
  await screen.findByText('Open until 9:00 PM');
  expect(await shopFront()).toMatchObject({ acceptingOrders: true });

  await tap(/My profile/, 'tab');
  await tap('Hours');
  await tap('Open on Sunday', 'switch');
  await tap('Save');

  await waitFor(async () => expect(await shopFront()).toMatchObject({ acceptingOrders: false }));
  await tap(/Orders/, 'tab');
  expect(await screen.findByText(/^Closed, opens tomorrow/)).toBeOnTheScreen();
});
