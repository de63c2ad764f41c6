import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import MenuTab from '@warraq/mobile/app/(app)/(tabs)/menu';

import { fillIn, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import { showScreen } from '../../support/show-screen';

export async function showStockedMenu() {
  const seller = await world.pendingShop();
  const notes = { kind: 'notes', stage: 'preparatory' } as const;
  await seller.addProduct({ name: 'Biology', ...notes, grade: 5, soldOut: true });
  await seller.addProduct({ name: 'Physics', ...notes, grade: 6, author: 'Hadi Salman' });
  await seller.addProduct({ name: 'Sketch pad', hidden: true });
  const archive = await seller.addSection({ nameAr: 'Last year' });
  const clock = startPhoneClock();
  const phone = await showScreen(<MenuTab />, { as: seller });
  await screen.findByText('3 products in 2 sections');

  async function search(text: string) {
    await fillIn('Search products', text);
    await clock.skip(1);
  }

  return { seller, archive, phone, search };
}

export const soldOutSwitches = () => screen.queryAllByLabelText(/^Sold out: /);
export const listed = () =>
  soldOutSwitches()
    .map(({ props }) => props.accessibilityLabel.replace('Sold out: ', ''))
    .sort();
export const untilListed = (names: string[]) => waitFor(() => expect(listed()).toEqual(names));
