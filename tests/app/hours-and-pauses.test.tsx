import { describe, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import HoursScreen from '@warraq/mobile/app/(app)/settings/hours';
import { PauseSheet } from '@warraq/mobile/components/shop/PauseSheet';

import { tap, world } from '../support/open-app';
import { startPhoneClock } from '../support/phone-clock';
import type { FakePhone } from '../support/phone/fake-phone';
import type { Seller } from '../support/seller';
import { showScreen } from '../support/show-screen';
import { storedShop } from '../support/stored';

describe('Hours', () => {
  const showHours = (seller: Seller) => showScreen(<HoursScreen />, { as: seller });

  async function pickTime(phone: FakePhone, button: string, time: string) {
    await tap(button);
    act(() => phone.timePicker().onPick(time));
  }

  test('a close past midnight is marked as the next day', async () => {
    const phone = await showHours(await world.pendingShop());

    await pickTime(phone, 'Closing time on Thursday', '02:00');

    expect(screen.getByLabelText('Closing time on Thursday')).toHaveAccessibilityValue({
      text: '2:00 AM next day',
    });
  });

  test('equal times are refused on their row', async () => {
    const phone = await showHours(await world.pendingShop());

    await pickTime(phone, 'Closing time on Monday', '09:00');
    await tap('Save');

    expect(await screen.findByText('Opening and closing times must differ')).toBeOnTheScreen();
    expect(screen.getByText('Correct the times for Monday first.')).toBeOnTheScreen();
  });

  test('“Copy to all days” gives every day the times just set', async () => {
    const seller = await world.pendingShop();
    const phone = await showHours(seller);

    await pickTime(phone, 'Opening time on Monday', '08:30');
    await tap('Copy Monday to all days');
    await tap('Save');

    await waitFor(async () =>
      expect((await storedShop(seller)).hours).toMatchObject(
        Array(7).fill({ opensAt: '08:30', closesAt: '21:00' }),
      ),
    );
  });

  test('only the day edited last is offered for copying', async () => {
    const phone = await showHours(await world.pendingShop());

    await pickTime(phone, 'Opening time on Monday', '08:30');
    await pickTime(phone, 'Opening time on Tuesday', '10:00');

    expect(screen.getByRole('button', { name: /^Copy / })).toHaveTextContent(
      /Copy Tuesday to all days/,
    );
  });

  test('closing a day keeps the times that another phone gave it meanwhile', async () => {
    const seller = await world.pendingShop();
    await showHours(seller);
    await tap('Open on Friday', 'switch');
    await seller.updateShop({
      hours: seller.shop.hours.map((day) => ({ ...day, opensAt: '14:00' })),
    });

    await tap('Save');

    await waitFor(async () => {
      const closedDays = (await storedShop(seller)).hours.filter(({ closed }) => closed);
      expect(closedDays).toMatchObject([{ opensAt: '14:00' }]);
    });
  });
});

test('a pause “At a time” ends when that time next comes', async () => {
  const sundayNoon = new Date('2027-01-10T12:00+03:00');
  await world.setClock(sundayNoon);
  startPhoneClock(sundayNoon);
  const seller = await world.openShop();
  const phone = await showScreen(<PauseSheet onClose={() => {}} />, { as: seller });

  await tap('At a time');
  act(() => phone.timePicker().onPick('15:30'));

  await waitFor(async () =>
    expect(await storedShop(seller)).toMatchObject({
      isOpen: false,
      pausedUntil: '2027-01-10T12:30:00.000Z',
    }),
  );
});
