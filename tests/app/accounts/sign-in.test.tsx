import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fieldErrorMessages } from '@warraq/domain/field-errors';
import { Linking, StyleSheet } from 'react-native';

import { fillIn, openApp, tap, world } from '../../support/open-app';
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
  await openApp({ at: '/sign-in' });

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
    await openApp({ at: '/sign-in' });

    await signIn(seller.phone, 'not-this-one');

    expect(await screen.findByText('The phone number or passcode is wrong')).toBeOnTheScreen();
  });

  test('after five wrong passcodes the seller is told how long to wait', async () => {
    const { phone: number, passcode } = await world.pendingShop();
    await world.setClock(new Date());
    for (let tries = 0; tries < 5; tries++) {
      await world.anyone.post('/auth/login', { phone: number, passcode: 'not-this-one' });
    }
    await openApp({ at: '/sign-in' });

    await signIn(number, passcode);

    expect(await screen.findByText('Too many tries. Try again in 1 min.')).toBeOnTheScreen();
  });
});

describe('a forgotten passcode', () => {
  test('the SMS code lets the seller set a new one', async () => {
    const seller = await world.pendingShop();
    await openApp({ at: '/sign-in' });

    await askForResetCode(seller.phone);
    await enterCode(seller.phone);
    await chooseNewPasscode();

    await findHeading('Menu');
    const reply = await world.anyone.post('/auth/login', {
      phone: seller.phone,
      passcode: NEW_PASSCODE,
    });
    expect(reply.status).toBe(200);
  });

  test('correcting a wrong code keeps the new passcode that was typed', async () => {
    const seller = await world.pendingShop();
    await openApp({ at: '/sign-in' });
    await askForResetCode(seller.phone);
    await enterWrongCode(seller.phone);
    await chooseNewPasscode();
    await screen.findByText('This code is wrong or has expired');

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
  test('a rejected shop is led from the reason to its settings', async () => {
    const seller = await world.pendingShop();
    await seller.review('rejected', 'The pin is in the river.');
    await openApp({ as: seller });
    await screen.findByText('The pin is in the river.');

    await tap('Edit and resubmit');

    expect(await screen.findByLabelText('Shop name')).toHaveDisplayValue(seller.shop.name);
  });

  test('a suspended shop sees the reason', async () => {
    const seller = await world.openShop();
    await seller.review('suspended', 'Too many late orders.');

    await openApp({ as: seller });

    expect(await screen.findByText('Too many late orders.')).toBeOnTheScreen();
  });
});
