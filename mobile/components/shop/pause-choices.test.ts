import { baghdadInstant } from '@warraq/domain/baghdad-time';
import { weekdays } from '@warraq/domain/shop';
import { expect, test } from 'vitest';

import { locales } from '../../i18n/locales';
import { pauseChoices } from './pause-choices';

const { t, format } = locales.en;
const hours = weekdays.map((weekday) => ({
  weekday,
  closed: false,
  opensAt: '09:00',
  closesAt: '21:00',
}));

function choicesAt(time: string) {
  const now = baghdadInstant('2027-01-07', time);
  return Object.fromEntries(
    pauseChoices(hours, now).map(({ title, reopensAt }) => [
      t(title),
      format.dayAndTime(reopensAt, now),
    ]),
  );
}

test('a pause that ends within the hours reopens at its end', () => {
  expect(choicesAt('16:00')['In 30 minutes']).toBe('Today, 4:30 PM');
});

test('a pause that ends after closing reopens the next morning', () => {
  expect(choicesAt('20:45')['In 30 minutes']).toBe('Tomorrow, 9:00 AM');
});

test('after midnight the coming morning is offered', () => {
  expect(choicesAt('00:30')['Today’s opening']).toBe('Today, 9:00 AM');
});
