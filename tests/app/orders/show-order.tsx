import { screen } from '@testing-library/react-native';
import type { Order, OrderStatus } from '@warraq/domain/order';
import OrderScreen from '@warraq/mobile/app/(app)/order/[id]';

import { world } from '../../support/open-app';
import type { Seller } from '../../support/seller';
import { showScreen } from '../../support/show-screen';

export const MOVE = /^POST \/orders\/.+\/transition/;

async function show(seller: Seller, order: Order) {
  const phone = await showScreen(<OrderScreen />, { as: seller, params: { id: order.id } });
  await screen.findByText('Cash total');
  return { seller, order, phone };
}

export async function showOrder(status: OrderStatus = 'new') {
  const seller = await world.openShop();
  return show(seller, await seller.orderIn(status));
}

export async function showLongOrder(lines: number) {
  const seller = await world.openShop();
  const items = [];
  while (items.length < lines) items.push({ productId: (await seller.addProduct()).id, qty: 1 });
  return show(seller, await seller.orderIn('preparing', { items }));
}

/** Six notebooks and a teacher's notes, from two sections: 20,000 with the delivery. */
export async function showSchoolList(status: OrderStatus = 'preparing') {
  const seller = await world.openShop();
  const notebook = await seller.addProduct({ name: 'Notebook', description: 'Ruled, 100 sheets' });
  const notes = await seller.addProduct({
    sectionId: (await seller.addSection({ nameAr: 'Sixth grade' })).id,
    name: 'Golden notes',
    price: 8_000,
    kind: 'notes',
    stage: 'preparatory',
    subject: 'physics',
    author: 'Ali Hassan',
  });
  const items = [
    { productId: notes.id, qty: 1 },
    { productId: notebook.id, qty: 6 },
  ];
  const shown = await show(
    seller,
    await seller.orderIn(status, { items, customerNote: 'Blue covers' }),
  );
  await screen.findByText('Sixth grade');
  return shown;
}
