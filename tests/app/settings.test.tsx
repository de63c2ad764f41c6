import { describe, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import PrintingScreen from '@warraq/mobile/app/(app)/settings/printing';
import ShopSettingsScreen from '@warraq/mobile/app/(app)/settings/shop';

import { ok } from '../support/caller';
import { fillIn, openApp, tap, untilGone, world } from '../support/open-app';
import { tinyJpeg } from '../support/phone/tiny-jpeg';
import { upload } from '../support/sample-files';
import type { Seller } from '../support/seller';
import { showScreen } from '../support/show-screen';
import { storedShop } from '../support/stored';

function expectStored(seller: Seller, fields: Record<string, unknown>) {
  return waitFor(async () => expect(await storedShop(seller)).toMatchObject(fields));
}

async function openSettingsFromProfile(seller: Seller) {
  const phone = await openApp({ as: seller, at: '/profile' });
  await tap('Shop settings');
  return phone;
}

const showSettings = (seller: Seller) => showScreen(<ShopSettingsScreen />, { as: seller });
const showPrinting = (seller: Seller) => showScreen(<PrintingScreen />, { as: seller });

describe('Shop settings', () => {
  test('the name, phone, note and landmark are saved as they were meant', async () => {
    const seller = await world.openShop();
    await showSettings(seller);

    await fillIn('Shop name', ' Euphrates  Books ');
    await fillIn('Shop phone', '٠٧٨٠ ١٢٣ ٤٥٦٧');
    await fillIn('Preparation note', 'Ready in 20 minutes');
    await fillIn('Nearest landmark', '');
    await tap('Save');

    await expectStored(seller, {
      name: 'Euphrates Books',
      phone: '+9647801234567',
      prepNote: 'Ready in 20 minutes',
      addressText: '',
    });
  });

  test('another phone’s change to another field survives a save', async () => {
    const seller = await world.openShop();
    await showSettings(seller);
    await fillIn('Shop name', 'Euphrates Books');

    await seller.updateShop({ prepNote: 'From the other phone', isOpen: false });
    await screen.findByRole('switch', { name: 'Taking orders', checked: false });
    await tap('Save');

    await expectStored(seller, { name: 'Euphrates Books', prepNote: 'From the other phone' });
  });

  async function renameOffline() {
    const seller = await world.openShop();
    const phone = await openSettingsFromProfile(seller);
    act(() => phone.setAirplaneMode(true));
    await fillIn('Shop name', 'Euphrates Books');
    await tap('Save');
    return { seller, phone };
  }

  test('a name changed offline shows at once', async () => {
    await renameOffline();

    expect(await screen.findByRole('heading', { name: 'Euphrates Books' })).toBeOnTheScreen();
  });

  test('a name changed offline is sent on reconnecting', async () => {
    const { seller, phone } = await renameOffline();
    await screen.findByText('1 edit waiting');

    act(() => phone.setAirplaneMode(false));

    await expectStored(seller, { name: 'Euphrates Books' });
  });

  test('a note of 201 characters is refused on its field', async () => {
    await showSettings(await world.openShop());

    await fillIn('Preparation note', 'x'.repeat(201));
    await tap('Save');

    expect(await screen.findByText('Use at most 200 characters')).toBeOnTheScreen();
  });

  test('going back asks before what was typed is lost', async () => {
    await openSettingsFromProfile(await world.openShop());
    await fillIn('Shop name', 'Euphrates Books');

    await tap('Back');
    await tap('Keep editing');

    expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Euphrates Books');
  });

  test('a moved pin is saved', async () => {
    const seller = await world.openShop();
    const phone = await showSettings(seller);
    const dueEast = { lat: seller.shop.lat, lng: 44.41 };

    await tap('Move the pin');
    act(() => phone.map.moveTo(dueEast));
    await tap('Confirm location');
    await tap('Save');

    await expectStored(seller, dueEast);
  });

  test('a logo from the library is saved', async () => {
    const seller = await world.openShop();
    const phone = await showSettings(seller);
    phone.camera.next = tinyJpeg;
    await tap('Logo');
    const sheet = await screen.findByText('Choose from the library');

    await tap('Choose from the library');
    await untilGone(sheet);
    await tap('Save');

    await expectStored(seller, { logoUrl: expect.stringMatching(/^\/images\//) });
  });

  test('a saved logo can be removed', async () => {
    const seller = await world.openShop();
    const { url: logoUrl } = await ok(upload(seller.api, '/images', tinyJpeg));
    await showSettings({ ...seller, shop: await seller.updateShop({ logoUrl }) });

    await tap('Logo');
    await tap('Remove the photo');
    await tap('Save');

    await expectStored(seller, { logoUrl: null });
  });

  test('a pending shop’s switch says that orders come once it is approved', async () => {
    await showSettings(await world.pendingShop());

    expect(await screen.findByRole('switch', { name: 'Take orders once approved' })).toBeChecked();
  });

  test('the switch pauses the shop without Save', async () => {
    const seller = await world.openShop();
    await showSettings(seller);

    await tap('Taking orders', 'switch');

    await expectStored(seller, { isOpen: false });
  });
});

describe('A rejected shop', () => {
  async function rejectedShop() {
    const seller = await world.pendingShop();
    return { ...seller, shop: await seller.review('rejected', 'The name is not on the sign.') };
  }

  test('sees the reason above its details', async () => {
    await showSettings(await rejectedShop());

    expect(await screen.findByText('The name is not on the sign.')).toBeOnTheScreen();
  });

  test('goes back under review with its corrections', async () => {
    const seller = await rejectedShop();
    await showSettings(seller);

    await fillIn('Shop name', 'Euphrates Books');
    await tap('Resubmit');
    await screen.findByText(/^Sent for review/);

    expect(await storedShop(seller)).toMatchObject({ status: 'pending', name: 'Euphrates Books' });
  });

  test('is told that it was not resubmitted while offline', async () => {
    const phone = await showSettings(await rejectedShop());
    act(() => phone.setAirplaneMode(true));

    await tap('Resubmit');

    expect(await screen.findByText(/^Not resubmitted. No connection/)).toBeOnTheScreen();
  });
});

describe('Printing', () => {
  test('the example follows the typing', async () => {
    await showPrinting(await world.openShop());

    await fillIn('B/W page', '125');

    expect(await screen.findByText('3,000 IQD')).toBeOnTheScreen();
  });

  test('the service and its prices are saved', async () => {
    const seller = await world.openShop();
    await showPrinting(seller);

    await tap('Take print jobs', 'switch');
    await fillIn('B/W page', '٧٥');
    await fillIn('Binding', '1,500');
    await tap('Save');

    await expectStored(seller, { printingEnabled: true, printPriceBW: 75, bindingPrice: 1_500 });
  });

  test('emptying the binding price withdraws binding', async () => {
    const seller = await world.openShop();
    const shop = await seller.updateShop({ bindingPrice: 1_000 });
    await showPrinting({ ...seller, shop });

    await fillIn('Binding', '');
    await tap('Save');

    await expectStored(seller, { bindingPrice: null });
  });

  test('a page price of 0 is refused on its field', async () => {
    await showPrinting(await world.openShop());

    await fillIn('Colour page', '0');
    await tap('Save');

    expect(await screen.findByText('Enter a price from 1 to 10,000')).toBeOnTheScreen();
  });
});
