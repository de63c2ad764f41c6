// What the delivery company sends us, as docs/delivery-protocol.md describes it.
import { reportedStatuses } from '@warraq/domain/delivery-progress';
import {
  cashField,
  choiceField,
  field,
  idField,
  instantField,
  listOf,
  patternField,
  recordOf,
  textField,
  wholeNumberField,
} from '@warraq/domain/fields';
import { limits } from '@warraq/domain/limits';
import { parseAnyPhone } from '@warraq/domain/phone';

const MAX_EVENTS = 1_000;

// Not only mobiles: a company may hide its drivers behind a switchboard or a short number.
const driverPhoneField = field(
  (value): value is string => typeof value === 'string' && parseAnyPhone(value) !== null,
  'phone_invalid',
  (typed) => parseAnyPhone(typed) ?? typed,
);

export const reportFields = {
  sequence: wholeNumberField({ min: 1, max: MAX_EVENTS }, 'invalid'),
  status: choiceField(reportedStatuses),
  at: instantField,
  driverName: textField('name').nullable().optional(),
  driverPhone: driverPhoneField.nullable().optional(),
  reason: textField('note').nullable().optional(),
  // A platform order's total can be above the limit for cash that a seller types.
  cashCollected: wholeNumberField({ min: 0, max: limits.payment.max }, 'invalid')
    .nullable()
    .optional(),
};

export const eventSchema = recordOf({ reference: idField, ...reportFields });

// A look-up cannot be refused and sent again, so a reason that is too long is cut short.
const lookedUpReasonField = reportFields.reason.transform((reason: unknown) =>
  typeof reason === 'string' ? Array.from(reason).slice(0, limits.noteLength).join('') : null,
);

export const bookingSchema = recordOf({
  events: listOf(recordOf({ ...reportFields, reason: lookedUpReasonField }), MAX_EVENTS, 'invalid'),
});

export const quoteSchema = recordOf({
  quoteRef: patternField(/^[!-~]{1,200}$/, 'invalid'),
  fee: cashField,
});
