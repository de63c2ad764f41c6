import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import ProductScreen from '@warraq/mobile/app/(app)/product/[id]';
import NewProductScreen from '@warraq/mobile/app/(app)/product/new';

import { untilStored } from '../../support/menu';
import { fillIn, tap, world } from '../../support/open-app';
import { showScreen } from '../../support/show-screen';

const physics = { name: 'Physics', kind: 'notes', stage: 'preparatory', grade: 6 } as const;

describe('a copy', () => {
  async function copyPhysics(details = {}) {
    const seller = await world.pendingShop();
    const { id } = await seller.addProduct({ ...physics, ...details });
    await showScreen(<NewProductScreen />, { as: seller, params: { copyOf: id } });
    return seller;
  }

  test('that differs in nothing is saved only after a warning', async () => {
    const seller = await copyPhysics();

    await tap('Save');
    await screen.findByText('You already have this product');
    await tap('Save anyway');

    await untilStored(seller, [physics, physics]);
  });

  test('of a hidden product is hidden, and says so', async () => {
    const seller = await copyPhysics({ hidden: true });
    expect(await screen.findByRole('switch', { name: 'Hidden from customers' })).toBeChecked();

    await fillIn('Name', 'Physics 2027');
    await tap('Save');

    await untilStored(seller, [{}, { name: 'Physics 2027', hidden: true }]);
  });

  test('saved with Save and add another shows the kept grade above the next one', async () => {
    await copyPhysics();
    await fillIn('Name', 'Chemistry');

    await tap('Save and add another');
    await screen.findByText('1 added so far');

    expect(screen.getByText('Study notes · 6th preparatory')).toBeOnTheScreen();
  });
});

describe('study notes', () => {
  async function editPhysics() {
    const seller = await world.pendingShop();
    const { id } = await seller.addProduct(physics);
    await seller.addProduct({ ...physics, name: 'Revision', author: 'Hadi Salman' });
    await showScreen(<ProductScreen />, { as: seller, params: { id } });
    return seller;
  }

  test('take a subject', async () => {
    const seller = await editPhysics();

    await tap('Subject');
    await tap('Physics', 'radio');
    await tap('Save');

    await untilStored(seller, [{ subject: 'physics' }, {}]);
  });

  test("take one of the shop's earlier teachers with a tap", async () => {
    const seller = await editPhysics();

    await tap('Hadi Salman');
    await tap('Save');

    await untilStored(seller, [{ name: 'Physics', author: 'Hadi Salman' }, {}]);
  });
});
