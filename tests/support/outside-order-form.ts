import { fillIn } from './open-app';

/** Fills in Send order to driver, all but the pin. */
export async function fillInOutsideOrder({ cash = '15,000' } = {}) {
  await fillIn('Customer’s name', 'Noor Hassan');
  await fillIn('Customer’s phone', '0770 000 0177');
  await fillIn('Address', 'Mansour, 14 Ramadan Street');
  await fillIn('Cash to collect', cash);
}
