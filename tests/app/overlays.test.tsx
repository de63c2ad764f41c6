import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { fillIn, openApp, tap, world } from '../support/open-app';

const NOTE = 'Note to the customer';

async function openRejectSheet() {
  const seller = await world.openShop();
  const order = await seller.placeOrder();
  await openApp({ as: seller, at: `/order/${order.id}` });
  await tap('Reject');
  await tap('Too busy', 'radio');
  return seller;
}

const headingsInReach = () => screen.getAllByRole('heading').map(({ children }) => children.join());

describe('an open sheet', () => {
  test('keeps a screen reader out of the screen behind it', async () => {
    await openRejectSheet();

    expect(headingsInReach()).toEqual(['Reject this order?']);
  });

  test('gives way to a new order that is opened from its banner', async () => {
    const seller = await openRejectSheet();
    const { number } = await seller.placeOrder();

    await tap('You have a new order');

    await screen.findByRole('button', { name: 'Accept' });
    expect(headingsInReach()).toEqual([expect.stringContaining(`#${number}`), 'Items']);
  });

  test('still holds what was typed when the seller returns from a new order', async () => {
    const seller = await openRejectSheet();
    await fillIn(NOTE, 'The power is out');
    await seller.placeOrder();

    await tap('You have a new order');
    await tap('Back');

    expect(await screen.findByLabelText(NOTE)).toHaveDisplayValue('The power is out');
  });
});

describe('Android’s back button, or VoiceOver’s escape gesture,', () => {
  function goBack() {
    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
  }

  test('closes a sheet and stays on its screen', async () => {
    await openRejectSheet();

    goBack();

    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  test('closes only the dialog that lies over a sheet', async () => {
    await openRejectSheet();
    await fillIn(NOTE, 'The power is out');
    await tap('Not now');

    goBack();

    expect(headingsInReach()).toEqual(['Reject this order?']);
  });
});
