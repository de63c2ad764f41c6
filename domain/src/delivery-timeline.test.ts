import { expect, test } from 'vitest';

import type { DeliveryStatus } from './delivery';
import { timelineOf } from './delivery-timeline';

const AT = '2027-01-09T13:00:00.000Z';

function timelineAfter(...steps: DeliveryStatus[]) {
  const events = steps.map((status) => ({ status, at: AT }));
  return timelineOf({ status: steps.at(-1) ?? 'requested', events });
}

test('a delivery on its way shows the steps still to come', () => {
  expect(timelineAfter('requested', 'assigned')).toEqual([
    { status: 'requested', reached: true, at: AT },
    { status: 'assigned', reached: true, at: AT },
    { status: 'picked_up', reached: false, at: null },
    { status: 'delivered', reached: false, at: null },
  ]);
});

test('a step that the company never reported is passed without a time', () => {
  expect(timelineAfter('requested', 'picked_up')).toContainEqual({
    status: 'assigned',
    reached: true,
    at: null,
  });
});

test.each(['cancelled', 'failed'] as const)('%s replaces the steps that never came', (end) => {
  const steps = timelineAfter('requested', 'assigned', end).map(({ status }) => status);

  expect(steps).toEqual(['requested', 'assigned', end]);
});

test('a pickup that only the delivery implies has no time', () => {
  expect(timelineAfter('requested', 'picked_up', 'delivered')).toContainEqual({
    status: 'picked_up',
    reached: true,
    at: null,
  });
});
