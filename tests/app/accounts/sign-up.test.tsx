import { describe, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BAGHDAD_CENTRE } from '@warraq/domain/pin';
import type { Pin } from '@warraq/domain/pin';
import SignUpScreen from '@warraq/mobile/app/(auth)/sign-up';
import { addHours } from 'date-fns/addHours';
import { router } from 'expo-router';

import { ok } from '../../support/caller';
import { KUWAIT_CITY } from '../../support/deliveries';
import { fillIn, openApp, tap, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import { showScreen } from '../../support/show-screen';
import { newPhone, PASSCODE } from '../../support/world';
import { codeSentTo, enterCode, enterWrongCode, findHeading } from './steps';

const BASRA = { lat: 30.5085, lng: 47.7804 };
const MOSUL = { lat: 36.345, lng: 43.145 };

async function enterAccount(number = newPhone(), passcodeAgain = PASSCODE) {
  await fillIn('Phone number', number);
  await fillIn('Passcode', PASSCODE);
  await fillIn('Confirm passcode', passcodeAgain);
  await tap('Continue');
}

async function askForCode(number = newPhone()) {
  await enterAccount(number);
  await fillIn('Shop name', 'Euphrates Books');
  await tap('Send the code');
  return number;
}

/** The heading is mounted anew when the menu has loaded, so it is checked as it is found. */
function expectMenuToOpen() {
  return waitFor(() => expect(screen.getByRole('heading', { name: 'Menu' })).toBeOnTheScreen());
}

/** What Android's back button and iOS's swipe both do. */
function goBack() {
  act(() => router.back());
}

describe('the steps', () => {
  test('signing up ends on Menu with the shop under review', async () => {
    await openApp();
    await tap('Create account');

    await enterCode(await askForCode());

    await expectMenuToOpen();
    expect(screen.getByText('Under review; you can prepare your menu')).toBeOnTheScreen();
  });

  test('two passcodes that differ are refused', async () => {
    await showScreen(<SignUpScreen />);

    await enterAccount(newPhone(), 'another1');

    expect(await screen.findByText('The two passcodes differ')).toBeOnTheScreen();
  });

  test('going back from the code keeps the shop that was typed', async () => {
    await openApp();
    await tap('Create account');
    await askForCode();
    await findHeading('Enter the code');

    goBack();

    expect(await screen.findByLabelText('Shop name')).toHaveDisplayValue('Euphrates Books');
  });

  test('going back from the shop keeps the phone that was typed', async () => {
    const number = newPhone();
    await openApp();
    await tap('Create account');
    await enterAccount(number);
    await findHeading('Your shop');

    goBack();

    expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(number);
  });

  test('leaving a half-filled form asks first', async () => {
    await openApp();
    await tap('Create account');
    await fillIn('Phone number', '0770');

    goBack();
    await tap('Discard');

    expect(await findHeading('Warraq')).toBeOnTheScreen();
  });

  test('a number that has an account is refused on its own field', async () => {
    const seller = await world.pendingShop();
    await openApp({ at: '/sign-up' });

    await enterCode(await askForCode(seller.phone));

    await findHeading('Create your account');
    expect(await screen.findByText('This number already has an account')).toBeOnTheScreen();
  });
});

describe('the pin', () => {
  test("the shop is saved at the phone's location", async () => {
    await openApp({ at: '/sign-up', prepare: ({ map }) => (map.location = BASRA) });
    const number = await askForCode();

    await enterCode(number);
    await findHeading('Menu');

    const { shop } = await ok(
      world.anyone.post('/auth/login', { phone: number, passcode: PASSCODE }),
    );
    expect(shop).toMatchObject({ name: 'Euphrates Books', ...BASRA });
  });

  test('with location denied, the pin starts on Baghdad', async () => {
    const phone = await showScreen(<SignUpScreen />);

    await enterAccount();

    await screen.findByText('The pin is on central Baghdad. Move it to your shop.');
    expect(phone.map.previewCentre()).toEqual(BAGHDAD_CENTRE);
  });

  test('a rough location is not called where you are', async () => {
    const phone = await showScreen(<SignUpScreen />);
    phone.map.location = { ...BASRA, isRough: true };

    await enterAccount();

    await screen.findByText('This is only roughly where you are. Move the pin to your shop.');
    expect(phone.map.previewCentre()).toEqual(BASRA);
  });

  test('a late location fix leaves a placed pin where it is', async () => {
    const phone = await showScreen(<SignUpScreen />);
    let giveFix = (_pin: Pin) => {};
    phone.map.location = new Promise((resolve) => (giveFix = resolve));
    await enterAccount();
    await tap('Move the pin');
    act(() => phone.map.moveTo(MOSUL));
    await tap('Confirm location');

    await act(async () => giveFix(BASRA));

    expect(phone.map.previewCentre()).toEqual(MOSUL);
  });

  test('moving the map by hand outweighs a location that is still being looked for', async () => {
    const phone = await showScreen(<SignUpScreen />);
    await enterAccount();
    await tap('Move the pin');
    let giveFix = (_pin: Pin) => {};
    phone.map.location = new Promise((resolve) => (giveFix = resolve));
    await tap('Go to my location');

    act(() => phone.map.moveTo(MOSUL));
    await act(async () => giveFix(BASRA));
    await tap('Confirm location');

    expect(phone.map.previewCentre()).toEqual(MOSUL);
  });

  test('a pin outside Iraq cannot be confirmed', async () => {
    const phone = await showScreen(<SignUpScreen />);
    await enterAccount();
    await tap('Move the pin');

    act(() => phone.map.moveTo(KUWAIT_CITY));

    expect(screen.getByText('The pin must be inside Iraq')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
  });
});

describe('the code', () => {
  test('a wrong code is refused under its boxes', async () => {
    await showScreen(<SignUpScreen />);

    await enterWrongCode(await askForCode());

    expect(await screen.findByText('This code is wrong or has expired')).toBeOnTheScreen();
  });

  test('a code typed after a refused one replaces it', async () => {
    await openApp({ at: '/sign-up' });
    const number = await askForCode();
    await enterWrongCode(number);
    await screen.findByText('This code is wrong or has expired');
    const refused = screen.getByLabelText('SMS code').props.value;

    await fillIn('SMS code', refused + (await codeSentTo(number)));

    expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
  });

  async function askWhileSmsIsDown() {
    await showScreen(<SignUpScreen />);
    await ok(world.anyone.put('/dev/sms', { outcome: 'unavailable' }));
    await askForCode();
    return screen.findByText(/^We could not send the SMS/);
  }

  test('the seller is told when the SMS gateway is down', async () => {
    expect(await askWhileSmsIsDown()).toHaveTextContent(
      'We could not send the SMS just now. Try again.',
    );
  });

  test('a code that could not be sent can be asked for again at once', async () => {
    await askWhileSmsIsDown();
    await ok(world.anyone.put('/dev/sms', { outcome: 'sent' }));

    await tap('Send the code');

    expect(await findHeading('Enter the code')).toBeOnTheScreen();
  });

  test('a code whose request lost its reply can be entered with no wait', async () => {
    const phone = await showScreen(<SignUpScreen />);
    phone.network.loseReply('POST /auth/sms-code');
    await askForCode();
    await screen.findByText(/^No connection/);

    await tap('Send the code');

    expect(await findHeading('Enter the code')).toBeOnTheScreen();
  });

  test('another code can be asked for once the countdown ends', async () => {
    const clock = startPhoneClock();
    await showScreen(<SignUpScreen />);
    const number = await askForCode();
    await screen.findByText(/^You can ask for another code in/);
    await clock.skip(61);
    await world.setClock(addHours(new Date(), 1));

    await tap('Send another code');

    await screen.findByText('A new code is on its way');
    expect(await world.smsTo(number)).toHaveLength(2);
  });
});

describe('a lost reply to the sign-up', () => {
  test('the app signs in with the phone and passcode just chosen', async () => {
    const phone = await openApp({ at: '/sign-up' });
    phone.network.loseReply('POST /auth/verify');

    await enterCode(await askForCode());

    await expectMenuToOpen();
  });

  test('if that sign-in is lost too, trying again with the spent code gets in', async () => {
    const phone = await openApp({ at: '/sign-up' });
    phone.network.loseReply('POST /auth/verify');
    phone.network.loseRequest('POST /auth/login');
    await enterCode(await askForCode());
    await screen.findByText(/^No connection/);

    await tap('Create account');

    await expectMenuToOpen();
  });
});
