import { availabilityOf } from '@warraq/domain/availability';
import { baghdadDay } from '@warraq/domain/baghdad-time';
import { comingOpenings } from '@warraq/domain/pause';
import type { OpeningHours } from '@warraq/domain/shop';
import { addMinutes } from 'date-fns/addMinutes';

import type { MessageKey } from '../../i18n/translate';
import type { IconName } from '../ui/Icon';
import { isTomorrow } from './open-state';

interface PauseChoice {
  icon: IconName;
  title: MessageKey;
  end: Date;
  /** When customers can order again, which is after `end` if that falls outside the hours. */
  reopensAt: Date;
}

function openingTitle(opening: Date, now: Date): MessageKey {
  if (baghdadDay(opening) === baghdadDay(now)) return 'shop.pause.today';
  return isTomorrow(opening, now) ? 'shop.pause.tomorrow' : 'shop.pause.nextWorkingDay';
}

export function pauseChoices(hours: OpeningHours[], now: Date): PauseChoice[] {
  function choice(icon: IconName, title: MessageKey, end: Date): PauseChoice {
    const then = availabilityOf(
      { status: 'approved', isOpen: true, pausedUntil: null, hours },
      end,
    );
    return { icon, title, end, reopensAt: (then.state === 'closed' && then.opensAt) || end };
  }

  return [
    choice('timer-outline', 'shop.pause.halfHour', addMinutes(now, 30)),
    choice('time-outline', 'shop.pause.hour', addMinutes(now, 60)),
    ...comingOpenings(hours, now).map((opening) =>
      choice('sunny-outline', openingTitle(opening, now), opening),
    ),
  ];
}
