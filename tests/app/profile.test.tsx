import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import ProfileScreen from '@warraq/mobile/app/(app)/(tabs)/profile';
import PrivacyScreen from '@warraq/mobile/app/(app)/settings/privacy';
import { Linking } from 'react-native';

import { openApp, tap, world } from '../support/open-app';
import { destination, showScreen } from '../support/show-screen';
import { storedShop } from '../support/stored';

describe('My profile', () => {
  test('today’s figures follow an order as it is delivered', async () => {
    const seller = await world.openShop();
    const order = await seller.orderIn('out_for_delivery');
    await showScreen(<ProfileScreen />, { as: seller });
    const figures = await screen.findByHintText('Cash summary');
    await waitFor(() =>
      expect(figures).toHaveTextContent('0Delivered today0Sales, IQD1In progress'),
    );

    await seller.takeTo(order, 'delivered');

    await waitFor(() =>
      expect(figures).toHaveTextContent('1Delivered today1,500Sales, IQD0In progress'),
    );
  });

  test('choosing Arabic changes the screen', async () => {
    await showScreen(<ProfileScreen />, { as: await world.openShop() });

    await tap('Language');
    await tap('العربية', 'radio');

    expect(await screen.findByText('إعدادات المكتبة')).toBeOnTheScreen();
  });

  test.each([
    ['en', 'Language'],
    ['ar', 'اللغة'],
  ] as const)(
    'choosing Arabic on a phone set to %s makes it the shop’s language',
    async (language, row) => {
      const seller = await world.openShop({ language: 'en' });
      await showScreen(<ProfileScreen />, { as: seller, language });

      await tap(row);
      await tap('العربية', 'radio');

      await waitFor(async () => expect((await storedShop(seller)).language).toBe('ar'));
    },
  );

  test('the chosen appearance outlives a restart', async () => {
    const phone = await showScreen(<ProfileScreen />, { as: await world.openShop() });

    await tap('Appearance');
    await tap('Dark', 'radio');
    await phone.restart();

    expect(await screen.findByLabelText('Appearance')).toHaveAccessibilityValue({ text: 'Dark' });
  });

  test('Call support dials the support number', async () => {
    const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const phone = await showScreen(<ProfileScreen />, { as: await world.openShop() });

    await tap('Call support');

    expect(dial).toHaveBeenCalledWith(`tel:${phone.settings.supportPhone}`);
  });

  test.each([
    ['Shop settings', '/settings/shop'],
    ['Hours', '/settings/hours'],
    ['Printing', '/settings/printing'],
    ['Order alerts', '/settings/alerts'],
    ['Your data', '/settings/privacy'],
  ])('%s leads to %s', async (row, path) => {
    await showScreen(<ProfileScreen />, { as: await world.openShop() });

    await tap(row);

    expect(await destination()).toBe(path);
  });

  test('the page on data says that none is sold', async () => {
    await showScreen(<PrivacyScreen />, { as: await world.openShop() });

    expect(await screen.findByText('No sale of data')).toBeOnTheScreen();
  });

  test('signing out ends the session', async () => {
    const seller = await world.openShop();
    await openApp({ as: seller, at: '/profile' });

    await tap('Sign out');
    await tap('Yes, sign out');

    await screen.findByRole('button', { name: 'Create account' });
    await waitFor(async () => expect((await seller.api.get('/shop')).status).toBe(401));
  });

  test('signing out warns about unsent edits', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/profile' });
    act(() => phone.setAirplaneMode(true));
    await tap('Hours');
    await tap('Open on Friday', 'switch');
    await tap('Save');

    await tap('Sign out');

    expect(await screen.findByText('1 edit has not been sent')).toBeOnTheScreen();
  });
});
