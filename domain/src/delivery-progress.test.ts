import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deliveryStatuses } from './delivery';
import { applyReport, reportedStatuses } from './delivery-progress';
import type { DeliveryProgress, DeliveryReport } from './delivery-progress';

const REQUESTED_AT = '2027-01-09T13:00:00.000Z';
const NOW = new Date('2027-01-09T14:00:00Z');

function after(...reports: (Partial<DeliveryReport> & Pick<DeliveryReport, 'status'>)[]) {
  const requested: DeliveryProgress = {
    status: 'requested',
    events: [{ status: 'requested', at: REQUESTED_AT }],
    driverName: null,
    driverPhone: null,
    driverSequence: 0,
    endReason: null,
    cashCollected: null,
  };
  return reports.reduce<DeliveryProgress>(
    (progress, report, index) =>
      applyReport(progress, { sequence: index + 1, at: NOW.toISOString(), ...report }, NOW),
    requested,
  );
}

function stepsOf({ events }: DeliveryProgress) {
  return events.map(({ status }) => status);
}

test('delivered implies pickup', () => {
  expect(stepsOf(after({ status: 'delivered' }))).toEqual(['requested', 'picked_up', 'delivered']);
});

test('a delivery does not go back from pickup', () => {
  expect(after({ status: 'picked_up' }, { status: 'assigned' }).status).toBe('picked_up');
});

test.each(['delivered', 'cancelled', 'failed'] as const)(
  'nothing changes the status of a delivery once it is %s',
  (end) => {
    const lateReports = reportedStatuses.map((status) => ({ status }));

    expect(after({ status: end }, ...lateReports).status).toBe(end);
  },
);

const haider = { driverName: 'Haider', driverPhone: '+9647800000311' };

test.each([{ driverName: 'Haider' }, { driverPhone: haider.driverPhone }])(
  'a pickup that names the same driver by %o keeps the rest',
  (named) => {
    const progress = after({ status: 'assigned', ...haider }, { status: 'picked_up', ...named });

    expect(progress).toMatchObject(haider);
  },
);

test("a pickup that spells the driver's name another way keeps the phone", () => {
  const progress = after(
    { status: 'assigned', ...haider, driverName: 'عبد الله كريم' },
    { status: 'picked_up', driverName: 'عبدالله كريم' },
  );

  expect(progress.driverPhone).toBe(haider.driverPhone);
});

test.each(['delivered', 'failed'] as const)(
  'a trip that ends as %s reads the same, in whatever order its reports arrive',
  (end) => {
    const trip: DeliveryReport[] = [
      { sequence: 1, status: 'assigned', at: '2027-01-09T13:05:00Z', driverName: 'Mustafa' },
      { sequence: 2, status: 'assigned', at: '2027-01-09T13:10:00Z', ...haider },
      { sequence: 3, status: 'picked_up', at: '2027-01-09T13:20:00Z', driverName: 'Haider' },
      { sequence: 4, status: end, at: '2027-01-09T13:45:00Z' },
    ];

    fc.assert(
      fc.property(fc.shuffledSubarray(trip, { minLength: trip.length }), (arrivals) => {
        expect(after(...arrivals)).toEqual(after(...trip));
      }),
      { seed: 4 },
    );
  },
);

test('a reason counts only on the ending', () => {
  const progress = after(
    { status: 'picked_up', reason: 'On time' },
    { status: 'failed', reason: 'No answer' },
  );

  expect(progress.endReason).toBe('No answer');
});

test('collected cash counts only on delivered', () => {
  expect(after({ status: 'failed', cashCollected: 9_000 }).cashCollected).toBeNull();
});

test('a second assigned replaces the driver, phone and all', () => {
  const progress = after(
    { status: 'assigned', driverName: 'Haider', driverPhone: '+9647800000311' },
    { status: 'assigned', driverName: 'Mustafa' },
  );

  expect(progress).toMatchObject({ driverName: 'Mustafa', driverPhone: null });
});

test('a late first assigned does not bring its driver back', () => {
  const progress = after(
    { status: 'assigned', sequence: 2, driverName: 'Mustafa' },
    { status: 'assigned', sequence: 1, driverName: 'Haider' },
  );

  expect(progress.driverName).toBe('Mustafa');
});

test('an assigned that comes after pickup still names the driver', () => {
  const progress = after(
    { status: 'picked_up', sequence: 2 },
    { status: 'assigned', sequence: 1, driverName: 'Haider' },
  );

  expect(progress.driverName).toBe('Haider');
});

test('a step keeps the time at which it happened, not the time at which we heard', () => {
  const { events } = after({ status: 'assigned', at: '2027-01-09T16:05:00+03:00' });

  expect(events.at(-1)?.at).toBe('2027-01-09T13:05:00.000Z');
});

const anyReports = fc.array(
  fc.record({
    status: fc.constantFrom(...reportedStatuses),
    at: fc
      .date({
        min: new Date('2027-01-09T12:00Z'),
        max: new Date('2027-01-09T15:00Z'),
        noInvalidDate: true,
      })
      .map((date) => date.toISOString()),
  }),
);

test('whatever is reported, each step is taken once and in order', () => {
  fc.assert(
    fc.property(anyReports, (reports) => {
      const steps = stepsOf(after(...reports));

      expect(steps).toEqual(deliveryStatuses.filter((status) => steps.includes(status)));
    }),
    { seed: 4 },
  );
});

test("whatever the company's clock says, times run forwards from the request to the present", () => {
  fc.assert(
    fc.property(anyReports, (reports) => {
      const times = [...after(...reports).events.map(({ at }) => at), NOW.toISOString()];

      expect(times).toEqual([...times].sort());
    }),
    { seed: 4 },
  );
});
