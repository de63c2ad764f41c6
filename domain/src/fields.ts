// The fields that every schema is built from, shared by the app's forms and the server.
// They use yup's `mixed`, because its `string` and `number` guess: "2 50" would become 250.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { array, mixed, ObjectSchema, ref } from 'yup';
import type { AnyObject, ArraySchema, ISchema, MixedSchema } from 'yup';

import { parseAmount } from './amount';
import type { FieldErrorCode } from './field-errors';
import { limits } from './limits';
import { parsePhone } from './phone';
import { isInIraq } from './pin';
import { cleanLine, cleanText, countCharacters } from './text';

/** A required field. Call `.optional()` or `.nullable()` on it to allow less. */
export type Field<Value> = MixedSchema<Value>;

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT_WITH_ZONE = /^2\d{3}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-][01]\d:\d\d)$/;

const textKinds = {
  name: { clean: cleanLine, maxLength: limits.nameLength },
  address: { clean: cleanLine, maxLength: limits.addressLength },
  description: { clean: cleanText, maxLength: limits.descriptionLength },
  note: { clean: cleanText, maxLength: limits.noteLength },
};

/** `read` turns typed text into the value; what it cannot read it returns unchanged. Blank text is null. */
export function field<Value extends string | number | boolean>(
  accepts: (value: unknown) => value is Value,
  refusal: FieldErrorCode,
  read: (typed: string) => unknown = (typed) => typed,
): Field<Value> {
  return mixed<Value>(accepts)
    .transform((value: unknown) => {
      if (typeof value !== 'string') return value;
      return cleanText(value) === '' ? null : read(value);
    })
    .typeError(refusal)
    .required('required');
}

export function patternField(
  pattern: RegExp,
  refusal: FieldErrorCode,
  read?: (typed: string) => string,
): Field<string> {
  return field(
    (value): value is string => typeof value === 'string' && pattern.test(value),
    refusal,
    read,
  );
}

export function textField(kind: keyof typeof textKinds): Field<string> {
  const { clean, maxLength } = textKinds[kind];
  return field((value) => typeof value === 'string', 'invalid', clean).test({
    name: 'length',
    message: `${kind}_too_long` satisfies FieldErrorCode,
    skipAbsent: true,
    test: (text) => countCharacters(text) <= maxLength,
  });
}

export function wholeNumberField(
  { min, max }: { min: number; max: number },
  outOfRange: FieldErrorCode,
): Field<number> {
  return field(
    (value): value is number => Number.isInteger(value),
    'amount_invalid',
    (typed) => parseAmount(typed) ?? typed,
  ).test({
    name: 'range',
    message: outOfRange,
    skipAbsent: true,
    test: (amount) => amount >= min && amount <= max,
  });
}

export function choiceField<Choice extends string | number>(
  choices: readonly Choice[],
): Field<Choice> {
  return field((value): value is Choice => choices.some((choice) => choice === value), 'invalid');
}

export const flagField = field((value) => typeof value === 'boolean', 'invalid');

export const idField = patternField(UUID, 'invalid', (typed) => typed.toLowerCase());

export const phoneField = patternField(
  /^\+9647\d{9}$/,
  'phone_invalid',
  (typed) => parsePhone(typed) ?? typed,
);

/** An ISO 8601 time with its zone. */
export const instantField = field(
  (value): value is string =>
    typeof value === 'string' && INSTANT_WITH_ZONE.test(value) && isValid(parseISO(value)),
  'invalid',
);

export const cashField = wholeNumberField(limits.cash, 'cash_out_of_range');

const coordinateField = field(
  (value): value is number => Number.isFinite(value),
  'invalid',
).required('pin_required');

/** Spread into a schema. Errors about the pin as a whole are reported on `lat`. */
export const pinFields = {
  lat: coordinateField.test('in-iraq', 'pin_outside_iraq', (lat: unknown, context) => {
    const lng = context.resolve(ref('lng'));
    if (typeof lat === 'number' && typeof lng === 'number') return isInIraq({ lat, lng });
    return lat === lng || context.createError({ message: 'pin_required' });
  }),
  lng: coordinateField,
};

export function listOf<Item>(
  item: ISchema<Item>,
  maxLength: number,
  tooLong: FieldErrorCode,
): ArraySchema<Item[], AnyObject> {
  return (
    array<AnyObject, Item>(item)
      // One item past the limit is enough to refuse the list, and yup would check them all.
      .transform((value: unknown): unknown =>
        Array.isArray(value) ? value.slice(0, maxLength + 1) : value,
      )
      .max(maxLength, tooLong)
      .typeError('invalid')
      .required('required')
  );
}

/** An object schema that drops unknown keys before yup sees them: it throws on one named `constructor`. */
export function recordOf<Value extends AnyObject>(shape: {
  [Key in keyof Value]-?: ISchema<Value[Key]>;
}): ObjectSchema<NonNullable<Value>, AnyObject, undefined, 'd'> {
  const knownKeys = Object.keys(shape);
  return new ObjectSchema<Value>(shape)
    .transform((value: unknown) => {
      if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
      return Object.fromEntries(Object.entries(value).filter(([key]) => knownKeys.includes(key)));
    })
    .default(undefined)
    .typeError('invalid')
    .required('required');
}
