import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fieldErrorMessages } from '@warraq/domain/field-errors';
import SignInScreen from '@warraq/mobile/app/(auth)/sign-in';
import { ShopStatusBanner } from '@warraq/mobile/components/shop/ShopStatusBanner';
import { addMinutes } from 'date-fns/addMinutes';
import { Linking, StyleSheet } from 'react-native';

import { ok } from '../../support/caller';
import { fillIn, openApp, tap, world } from '../../support/open-app';
import { destination, showScreen } from '../../support/show-screen';
import { newPhone } from '../../support/world';
import { enterCode, enterWrongCode, findHeading } from './steps';

const NEW_PASSCODE = 'new-ink42';

async function signIn(number: string, passcode: string) {
  await fillIn('Phone number', number);
  await fillIn('Passcode', passcode);
  await tap('Sign in');
}

async function askForResetCode(number: string) {
  await fillIn('Phone number', number);
  await tap('Forgot passcode?');
  await tap('Send the code');
}

async function chooseNewPasscode() {
  await fillIn('New passcode', NEW_PASSCODE);
  await fillIn('Confirm passcode', NEW_PASSCODE);
  await tap('Save and sign in');
}

function directionOf(element: ReturnType<typeof screen.getByText> | null): string | undefined {
  if (!element) return undefined;
  return StyleSheet.flatten(element.props.style)?.direction ?? directionOf(element.parent);
}

test('a phone typed in Arabic digits shows in Latin ones, so its groups keep their order', async () => {
  await showScreen(<SignInScreen />);

  await fillIn('Phone number', '٠٧٧٠ ٥٥٥ ١٢٣٤');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0770 555 1234');
});

describe('Welcome', () => {
  test('choosing Arabic turns the screen right to left at once', async () => {
    await openApp();

    await tap('العربية', 'tab');

    expect(directionOf(screen.getByText('إنشاء حساب'))).toBe('rtl');
  });

  test('a buyer is sent to the customer app', async () => {
    const phone = await openApp();

    await tap(/Get the customer app/, 'link');

    expect(Linking.openURL).toHaveBeenCalledWith(phone.settings.customerAppUrl);
  });

  test("a link to a shop's screen opens Welcome when nobody is signed in", async () => {
    await openApp({ at: '/settings/shop' });

    expect(await findHeading('Warraq')).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('a phone pasted with direction marks signs in', async () => {
    const { phone: number, passcode } = await world.openShop();
    await openApp({ at: '/sign-in' });

    await signIn(`\u202A+964 ${number.slice(4, 7)}-${number.slice(7)}\u202C\u200F`, passcode);

    expect(await findHeading('Orders')).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    const seller = await world.pendingShop();
    const phone = await openApp({ at: '/sign-in' });
    await fillIn('Phone number', seller.phone);
    await fillIn('Passcode', seller.passcode);
    const button = screen.getByRole('button', { name: 'Sign in' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findHeading('Menu');
    expect(phone.network.requests.filter((line) => line === 'POST /auth/login')).toHaveLength(1);
  });

  test('a wrong passcode is refused', async () => {
    const seller = await world.pendingShop();
    await showScreen(<SignInScreen />);

    await signIn(seller.phone, 'not-this-one');

    expect(await screen.findByText('The phone number or passcode is wrong')).toBeOnTheScreen();
  });

  test('after five wrong passcodes the seller is told how long to wait', async () => {
    const { phone: number, passcode } = await world.pendingShop();
    await world.setClock(new Date());
    for (let tries = 0; tries < 5; tries++) {
      await world.anyone.post('/auth/login', { phone: number, passcode: 'not-this-one' });
    }
    await showScreen(<SignInScreen />);

    await signIn(number, passcode);

    expect(await screen.findByText('Too many tries. Try again in 1 min.')).toBeOnTheScreen();
  });
});

describe('a forgotten passcode', () => {
  const WRONG_CODE = 'This code is wrong or has expired';

  async function reachCodeStep() {
    const seller = await world.pendingShop();
    await openApp({ at: '/sign-in' });
    await askForResetCode(seller.phone);
    await findHeading('Enter the code');
    return seller;
  }

  async function goBackAndSendAgain() {
    await tap('Back');
    await tap('Send the code');
    await findHeading('Enter the code');
  }

  test('the SMS code lets the seller set a new one', async () => {
    const seller = await reachCodeStep();

    await enterCode(seller.phone);
    await chooseNewPasscode();

    await findHeading('Menu');
    const reply = await world.anyone.post('/auth/login', {
      phone: seller.phone,
      passcode: NEW_PASSCODE,
    });
    expect(reply.status).toBe(200);
  });

  test('a wrong code is refused before a new passcode is asked for', async () => {
    const seller = await reachCodeStep();

    await enterWrongCode(seller.phone);

    expect(await screen.findByText(WRONG_CODE)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Enter the code' })).toBeOnTheScreen();
  });

  test('going back and sending again clears a refused code', async () => {
    const seller = await reachCodeStep();
    await enterWrongCode(seller.phone);
    await screen.findByText(WRONG_CODE);

    await goBackAndSendAgain();

    expect(screen.getByLabelText('SMS code')).toHaveDisplayValue('');
    expect(screen.queryByText(WRONG_CODE)).not.toBeOnTheScreen();
  });

  test('going back and sending again after a minute brings a new SMS', async () => {
    const seller = await reachCodeStep();
    await world.setClock(addMinutes(new Date(), 1));

    await goBackAndSendAgain();

    expect(await world.smsTo(seller.phone)).toHaveLength(2);
  });

  test('a second reset within a minute shows the wait on the phone step', async () => {
    const { phone: number } = await world.pendingShop();
    await world.setClock(new Date());
    const code = await world.requestCode(number, 'reset');
    await ok(world.anyone.post('/auth/reset', { phone: number, code, passcode: NEW_PASSCODE }));
    await openApp({ at: '/sign-in' });

    await askForResetCode(number);

    expect(await screen.findByText(/Try again in 1 min/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Forgot your passcode?' })).toBeOnTheScreen();
  });

  test('replacing a code that expired keeps the new passcode that was typed', async () => {
    const seller = await reachCodeStep();
    await enterCode(seller.phone);
    await findHeading('Choose a new passcode');
    await world.setClock(addMinutes(new Date(), 10));
    await chooseNewPasscode();
    await screen.findByText(WRONG_CODE);

    await goBackAndSendAgain();
    await enterCode(seller.phone);

    expect(await screen.findByLabelText('New passcode')).toHaveDisplayValue(NEW_PASSCODE);
  });

  test('the owner of a number with no account is told so', async () => {
    const number = newPhone();
    await openApp({ at: '/sign-in' });

    await askForResetCode(number);
    await enterCode(number);
    await chooseNewPasscode();

    expect(await screen.findByText(fieldErrorMessages.phone_unknown)).toBeOnTheScreen();
  });
});

describe('the banner that greets a shop', () => {
  test.each(['rejected', 'suspended'] as const)('a %s shop sees the reason', async (status) => {
    const seller = await world.openShop();
    await seller.review(status, 'The pin is in the river.');

    await openApp({ as: seller });

    expect(await screen.findByText('The pin is in the river.')).toBeOnTheScreen();
  });

  test('a rejected shop is led to its settings', async () => {
    const seller = await world.pendingShop();
    await seller.review('rejected', 'The pin is in the river.');
    await showScreen(<ShopStatusBanner />, { as: seller });

    await tap('Edit and resubmit');

    expect(await destination()).toBe('/settings/shop');
  });
});
