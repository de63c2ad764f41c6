import { expect } from '@jest/globals';
import SendToDriverScreen from '@warraq/mobile/app/(app)/delivery/new';

import { fillIn, world } from './open-app';
import { destination, showScreen } from './show-screen';

export const CONFIRM = /^Confirm for/;

/** Fills in Send order to driver, all but the pin. */
export async function fillInOutsideOrder({ cash = '15,000' } = {}) {
  await fillIn('Customer’s name', 'Noor Hassan');
  await fillIn('Customer’s phone', '0770 000 0177');
  await fillIn('Address', 'Mansour, 14 Ramadan Street');
  await fillIn('Cash to collect', cash);
}

export async function fillInForm(details?: { cash: string }) {
  await fillInOutsideOrder(details);
  await fillIn('Map link or coordinates', 'https://maps.google.com/maps?q=33.3128%2C44.3361&z=17');
}

export async function showFilledForm(details?: { cash: string }) {
  const seller = await world.openShop();
  const phone = await showScreen(<SendToDriverScreen />, { as: seller });
  await fillInForm(details);
  return { seller, phone };
}

export async function untilDeliveryOpens() {
  expect(await destination()).toMatch(/^\/delivery\/[\da-f-]{36}$/);
}
