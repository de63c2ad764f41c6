import { describe, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { fillIn, openApp, tap, world } from '../support/open-app';
import type { FakePhone } from '../support/phone/fake-phone';
import { tinyJpeg } from '../support/phone/tiny-jpeg';
import type { Seller } from '../support/seller';
import { storedShop } from '../support/stored';

function expectStored(seller: Seller, fields: Record<string, unknown>) {
  return waitFor(async () => expect(await storedShop(seller)).toMatchObject(fields));
}

async function openSetting(title: string, seller: Seller) {
  const phone = await openApp({ as: seller, at: '/profile' });
  await tap(title);
  return phone;
}

describe('Shop settings', () => {
  test('the name, phone, note and landmark are saved as they were meant', async () => {
    const seller = await world.openShop();
    await openSetting('Shop settings', seller);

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
    await openSetting('Shop settings', seller);
    await fillIn('Shop name', 'Euphrates Books');

    await seller.updateShop({ prepNote: 'From the other phone', isOpen: false });
    await screen.findByRole('switch', { name: 'Taking orders', checked: false });
    await tap('Save');

    await expectStored(seller, { name: 'Euphrates Books', prepNote: 'From the other phone' });
  });

  test('a name changed offline shows at once and is sent on reconnecting', async () => {
    const seller = await world.openShop();
    const phone = await openSetting('Shop settings', seller);
    act(() => phone.setAirplaneMode(true));

    await fillIn('Shop name', 'Euphrates Books');
    await tap('Save');
    await screen.findByRole('heading', { name: 'Euphrates Books' });
    act(() => phone.setAirplaneMode(false));

    await expectStored(seller, { name: 'Euphrates Books' });
  });

  test('a note of 201 characters is refused on its field', async () => {
    await openSetting('Shop settings', await world.openShop());

    await fillIn('Preparation note', 'x'.repeat(201));
    await tap('Save');

    expect(await screen.findByText('Use at most 200 characters')).toBeOnTheScreen();
  });

  test('going back asks before what was typed is lost', async () => {
    await openSetting('Shop settings', await world.openShop());
    await fillIn('Shop name', 'Euphrates Books');

    await tap('Back');
    await tap('Keep editing');

    expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Euphrates Books');
  });

  test('a moved pin is saved', async () => {
    const seller = await world.openShop();
    const phone = await openSetting('Shop settings', seller);
    const dueEast = { lat: seller.shop.lat, lng: 44.41 };

    await tap('Move the pin');
    act(() => phone.map.moveTo(dueEast));
    await tap('Confirm location');
    await tap('Save');

    await expectStored(seller, dueEast);
  });

  async function saveLogo(phone: FakePhone) {
    phone.camera.next = tinyJpeg;
    await tap('Logo');
    await tap('Choose from the library');
    await waitFor(() =>
      expect(screen.queryByText('Choose from the library')).not.toBeOnTheScreen(),
    );
    await tap('Save');
  }

  test('a logo from the library is saved', async () => {
    const seller = await world.openShop();

    await saveLogo(await openSetting('Shop settings', seller));

    await expectStored(seller, { logoUrl: expect.stringMatching(/^\/images\//) });
  });

  test('a saved logo can be removed', async () => {
    const seller = await world.openShop();
    await saveLogo(await openSetting('Shop settings', seller));
    await expectStored(seller, { logoUrl: expect.any(String) });

    await tap('Shop settings');
    await tap('Logo');
    await tap('Remove the photo');
    await tap('Save');

    await expectStored(seller, { logoUrl: null });
  });

  test('the switch pauses the shop without Save', async () => {
    const seller = await world.openShop();
    await openSetting('Shop settings', seller);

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
    await openApp({ as: await rejectedShop(), at: '/settings/shop' });

    expect(await screen.findByText('The name is not on the sign.')).toBeOnTheScreen();
  });

  test('goes back under review with its corrections', async () => {
    const seller = await rejectedShop();
    await openSetting('Edit and resubmit', seller);

    await fillIn('Shop name', 'Euphrates Books');
    await tap('Resubmit');
    await screen.findByText('Under review; you can prepare your menu');

    expect(await storedShop(seller)).toMatchObject({ status: 'pending', name: 'Euphrates Books' });
  });

  test('is told that it was not resubmitted while offline', async () => {
    const phone = await openSetting('Edit and resubmit', await rejectedShop());
    act(() => phone.setAirplaneMode(true));

    await tap('Resubmit');

    expect(await screen.findByText(/^Saved, but not resubmitted. No connection/)).toBeOnTheScreen();
  });
});

describe('Hours', () => {
  async function pickTime(phone: FakePhone, button: string, time: string) {
    await tap(button);
    act(() => phone.timePicker().onPick(time));
  }

  test('a close past midnight is marked as the next day', async () => {
    const phone = await openSetting('Hours', await world.pendingShop());

    await pickTime(phone, 'Closing time on Thursday', '02:00');

    expect(screen.getByLabelText('Closing time on Thursday')).toHaveAccessibilityValue({
      text: '2:00 AM next day',
    });
  });

  test('equal times are refused on their row', async () => {
    const phone = await openSetting('Hours', await world.pendingShop());

    await pickTime(phone, 'Closing time on Monday', '09:00');
    await tap('Save');

    expect(await screen.findByText('Opening and closing times must differ')).toBeOnTheScreen();
    expect(screen.getByText('Correct the times for Monday first.')).toBeOnTheScreen();
  });

  test('“Copy to all days” gives every day the times just set', async () => {
    const seller = await world.pendingShop();
    const phone = await openSetting('Hours', seller);

    await pickTime(phone, 'Opening time on Monday', '08:30');
    await tap('Monday: Copy to all days');
    await tap('Save');

    await expectStored(seller, { hours: Array(7).fill({ opensAt: '08:30', closesAt: '21:00' }) });
  });
});

describe('Printing', () => {
  test('the example follows the typing', async () => {
    await openSetting('Printing', await world.openShop());

    await fillIn('B/W page', '125');

    expect(await screen.findByText('3,000 IQD')).toBeOnTheScreen();
  });

  test('the service and its prices are saved', async () => {
    const seller = await world.openShop();
    await openSetting('Printing', seller);

    await tap('Take print jobs', 'switch');
    await fillIn('B/W page', '٧٥');
    await fillIn('Binding', '1,500');
    await tap('Save');

    await expectStored(seller, { printingEnabled: true, printPriceBW: 75, bindingPrice: 1_500 });
  });

  test('emptying the binding price withdraws binding', async () => {
    const seller = await world.openShop();
    const shop = await seller.updateShop({ bindingPrice: 1_000 });
    await openSetting('Printing', { ...seller, shop });

    await fillIn('Binding', '');
    await tap('Save');

    await expectStored(seller, { bindingPrice: null });
  });

  test('a page price of 0 is refused on its field', async () => {
    await openSetting('Printing', await world.openShop());

    await fillIn('Colour page', '0');
    await tap('Save');

    expect(await screen.findByText('Enter a price from 1 to 10,000')).toBeOnTheScreen();
  });
});
