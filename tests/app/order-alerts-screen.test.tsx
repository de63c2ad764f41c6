import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import OrderAlertsScreen from '@warraq/mobile/app/(app)/settings/alerts';
import { Linking } from 'react-native';

import { tap, world } from '../support/open-app';
import type { FakePhone } from '../support/phone/fake-phone';
import { showScreen } from '../support/show-screen';

type Prepare = (phone: FakePhone) => unknown;

const WILL_RING = 'This phone will ring';

const limitBattery: Prepare = ({ listening }) => (listening.isBatteryLimited = true);
const beAnIphone: Prepare = ({ device }) => (device.listener = null);

async function showOrderAlerts(prepare?: Prepare) {
  return showScreen(<OrderAlertsScreen />, { as: await world.openShop(), prepare });
}

describe('the first line', () => {
  test.each<[string, string, Prepare]>([
    ['nothing in the way', WILL_RING, () => {}],
    ['battery saving', 'One step left', limitBattery],
    ['no way to listen', 'Warraq must stay open to ring', beAnIphone],
    [
      'notifications denied',
      'It will not ring outside the app',
      ({ notifications }) => (notifications.permission = 'denied'),
    ],
    [
      'listening refused',
      'The phone stopped Warraq from listening',
      ({ listening }) => (listening.isAllowed = false),
    ],
  ])('on a phone with %s says “%s”', async (_phone, verdict, prepare) => {
    await showOrderAlerts(prepare);

    expect(await screen.findByText(verdict)).toBeOnTheScreen();
  });

  test('promises no ring to a shop that is not approved', async () => {
    await showScreen(<OrderAlertsScreen />, { as: await world.pendingShop() });

    expect(await screen.findByText('The shop is not taking orders')).toBeOnTheScreen();
  });

  test('changes when the seller returns with battery saving lifted', async () => {
    const phone = await showOrderAlerts(limitBattery);
    await screen.findByText('One step left');

    phone.listening.isBatteryLimited = false;
    phone.returnToApp();

    expect(await screen.findByText(WILL_RING)).toBeOnTheScreen();
  });

  test('changes when notifications are allowed', async () => {
    await showOrderAlerts(({ notifications }) => (notifications.permission = 'askable'));

    await tap('Allow notifications');

    expect(await screen.findByText(WILL_RING)).toBeOnTheScreen();
  });
});

test('the switch ends ringing outside the app', async () => {
  const phone = await showOrderAlerts();

  await tap('Ring outside the app', 'switch');

  await screen.findByText('It rings only while Warraq is open');
  expect(phone.listening.notice).toBeNull();
});

test('a phone that cannot listen is offered no switch for it', async () => {
  await showOrderAlerts(beAnIphone);

  await screen.findByText('Keep the screen on');
  expect(screen.queryByText('Ring outside the app')).not.toBeOnTheScreen();
});

test('battery saving leads to the system’s list of apps', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await showOrderAlerts(limitBattery);

  await tap('Change battery saving');
  await tap('Open battery settings');

  expect(sendIntent).toHaveBeenCalledWith('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
});

test('the choice to let the screen sleep outlives a restart', async () => {
  const phone = await showOrderAlerts();

  await tap('Keep the screen on', 'switch');
  await phone.restart();

  expect(await screen.findByRole('switch', { name: 'Keep the screen on' })).not.toBeChecked();
});

test('the test sounds once', async () => {
  const phone = await showOrderAlerts();

  await tap('Test the ring');

  expect(phone.sound).toMatchObject({ chimes: 1, ringing: false });
});
