import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import HoursScreen from '@warraq/mobile/app/(app)/settings/hours';
import ShopSettingsScreen from '@warraq/mobile/app/(app)/settings/shop';
import { Dialog } from '@warraq/mobile/components/ui/Dialog';
import { createDisk } from '@warraq/mobile/stores/disk';
import type { Edit } from '@warraq/mobile/stores/edit';
import { loadEditQueue } from '@warraq/mobile/stores/edit-queue';
import { randomUUID } from 'node:crypto';

import { openApp, tap, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import type { FakePhone } from '../../support/phone/fake-phone';
import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { showScreen } from '../../support/show-screen';
import { storedProducts, storedShop } from '../../support/stored';

async function leaveOnDisk(
  { device }: FakePhone,
  entry: { shopId: string; subject: string; edit: Edit },
) {
  (await loadEditQueue(createDisk(device.storage), device.newId)).getState().add(entry);
  await waitFor(async () => expect(await device.storage.getItem('queue/1')).not.toBeNull());
}

describe('closing a day in Hours', () => {
  const openHours = async () => showScreen(<HoursScreen />, { as: await world.openShop() });

  async function closeFriday() {
    await tap('Open on Friday', 'switch');
    await tap('Save');
  }

  test('says Saved when the server has it', async () => {
    await openHours();

    await closeFriday();

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  test('says that it waits when the proxy answers 502', async () => {
    const { network } = await openHours();
    network.keepAnsweringAsProxy(502);

    await closeFriday();

    expect(await screen.findByText(/^Waiting to be sent/)).toBeOnTheScreen();
  });
});

describe('a price that is stuck while the phone is online', () => {
  async function openListFromBar() {
    const seller = await world.pendingShop();
    const { id, name } = await seller.addProduct();
    const edit: Edit = { resource: 'products', action: 'change', id, changes: { price: 2_000 } };
    const clock = startPhoneClock();
    await openApp({
      as: seller,
      at: '/settings/privacy',
      prepare(phone) {
        phone.network.holdRequest('PATCH /products');
        return leaveOnDisk(phone, { shopId: seller.shop.id, subject: name, edit });
      },
    });
    await clock.skip(4);
    await tap(/1 edit waiting/);
  }

  test('is listed in words', async () => {
    await openListFromBar();

    expect(await screen.findByText(/^Set the price to .*2,000/)).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('can be discarded', async () => {
    await openListFromBar();

    await tap(/^Discard: A4 notebook/);
    await tap('Discard');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});

test('a new product whose section is gone is saved in the section that the seller chooses', async () => {
  const seller = await world.pendingShop();
  const section = await seller.addSection({ nameAr: 'Sundries' });
  const product = { name: 'Blue pen', price: 500, kind: 'other', sectionId: randomUUID() } as const;
  const edit: Edit = { resource: 'products', action: 'create', id: randomUUID(), product };
  await openApp({
    as: seller,
    at: '/settings/privacy',
    prepare: (phone) => leaveOnDisk(phone, { shopId: seller.shop.id, subject: product.name, edit }),
  });
  await tap('Choose another section');
  await screen.findByText('Not accepted');

  await tap('Choose another section');
  await tap('Sundries', 'radio');

  await screen.findByText('Nothing is waiting');
  expect(await storedProducts(seller)).toMatchObject([{ name: 'Blue pen', sectionId: section.id }]);
});

describe('resubmitting with a new logo', () => {
  async function pickLogo() {
    const seller = await world.pendingShop();
    const shop = await seller.review('rejected', 'Add a logo');
    const phone = await showScreen(<ShopSettingsScreen />, { as: { ...seller, shop } });
    phone.camera.next = tinyJpeg;
    await tap('Logo');
    await tap('Choose from the library');
    await waitFor(() => expect(screen.queryByText('Choose from the library')).toBeNull());
    return { seller, network: phone.network };
  }

  test('on a slow link lets the review see the logo', async () => {
    const { network } = await pickLogo();
    const upload = network.holdRequest('POST /images');

    await tap('Resubmit');
    await upload.reached;
    upload.release();

    await screen.findByText(/^Sent for review/);
    expect(network.requests.filter((line) => !line.startsWith('GET'))).toEqual([
      'POST /images?shape=square',
      'PUT /shop',
      'POST /shop/resubmit',
    ]);
  });

  test('that cannot be stored leaves the shop rejected, and says why', async () => {
    const { seller, network } = await pickLogo();
    network.keepAnswering('POST /images', 502, { code: 'file_store_unavailable' });

    await tap('Resubmit');

    expect(
      await screen.findByText(/^Not resubmitted. Your changes are still waiting/),
    ).toBeOnTheScreen();
    expect(await storedShop(seller)).toMatchObject({ status: 'rejected' });
  });
});

describe('a busy dialog', () => {
  async function showBusyDialog() {
    const onCancel = jest.fn();
    await showScreen(
      <Dialog
        busy
        icon="bicycle"
        title="Start?"
        message=""
        confirmLabel="Start"
        onConfirm={() => {}}
        onCancel={onCancel}
      />,
    );
    return onCancel;
  }

  test('has Not now turned off', async () => {
    await showBusyDialog();

    expect(await screen.findByRole('button', { name: 'Not now' })).toBeDisabled();
  });

  test('is not closed by going back', async () => {
    const onCancel = await showBusyDialog();

    fireEvent(await screen.findByText('Start?'), 'accessibilityEscape');

    expect(onCancel).not.toHaveBeenCalled();
  });
});
