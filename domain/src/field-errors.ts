import { formatAmount } from './amount';
import { limits } from './limits';

function atMost(length: number): string {
  return `Use at most ${formatAmount(length)} characters`;
}

function between({ min, max }: { min: number; max: number }): string {
  return `from ${formatAmount(min)} to ${formatAmount(max)}`;
}

/** Every reason that a field can be refused, in the words of the API and the English app. */
export const fieldErrorMessages = {
  required: 'This is required',
  invalid: 'This value is not valid',
  name_too_long: atMost(limits.nameLength),
  description_too_long: atMost(limits.descriptionLength),
  address_too_long: atMost(limits.addressLength),
  note_too_long: atMost(limits.noteLength),
  page_size_out_of_range: `Ask for ${between(limits.pageSize)} records`,

  phone_invalid: 'Enter an Iraqi mobile number, such as 0770 123 4567',
  phone_taken: 'This number already has an account',
  phone_unknown: 'This number has no account',
  passcode_length: `Use ${between(limits.passcodeLength)} characters`,
  passcode_mismatch: 'The two passcodes differ',
  passcode_wrong: 'The passcode is wrong',
  sign_in_wrong: 'The phone number or passcode is wrong',
  code_invalid: `Enter the ${String(limits.smsCodeLength)} digits from the SMS`,
  code_wrong: 'This code is wrong or has expired',
  confirmation_mismatch: 'Type the word exactly as shown',

  amount_invalid: 'Enter a whole number, such as 1,500',
  price_out_of_range: `Enter a price ${between(limits.price)}`,
  price_not_multiple: `Use a multiple of ${formatAmount(limits.price.step)}`,
  page_price_out_of_range: `Enter a price ${between(limits.pagePrice)}`,
  binding_price_out_of_range: `Enter a price ${between(limits.bindingPrice)}`,
  cash_out_of_range: `Enter an amount ${between(limits.cash)}`,
  payment_out_of_range: `Enter an amount from 1 to ${formatAmount(limits.payment.max)}`,
  percentage_out_of_range: `Enter a percentage ${between(limits.percentage)}`,
  reduction_too_large: 'Lower by less than 100%',
  quantity_out_of_range: `Enter a quantity ${between(limits.quantity)}`,
  copies_out_of_range: `Ask for ${between(limits.copies)} copies`,
  nothing_left:
    'Keep at least one item. To supply nothing, reject the order or ask Warraq to cancel it',
  more_than_ordered: 'A quantity cannot be more than the customer ordered',
  too_many_lines: `An order has at most ${formatAmount(limits.linesPerOrder)} lines`,

  pin_required: 'Place the pin on the map',
  pin_outside_iraq: 'The pin must be inside Iraq',
  link_no_coordinates:
    'Paste a map link, a full plus code, or two numbers such as 33.3152, 44.3661',
  link_short:
    'A short link does not hold the place. Ask the customer to send their location in WhatsApp (Attach, then Location), and paste that',
  link_without_place:
    'This link does not say where the place is. Ask the customer for their location, or place the pin by hand',
  link_several_places: 'This holds more than one place. Paste only the customer’s location',
  time_invalid: 'Enter a time, such as 09:00',
  hours_equal: 'Opening and closing times must differ',
  day_repeated: 'Name each day once',

  stage_required: 'Choose a school stage',
  stage_not_allowed: 'Only books and study notes have a school stage',
  grade_not_in_stage: 'This stage has no such grade',
  branch_not_allowed: 'Only the preparatory stage has branches',
  subject_not_allowed: 'Only books and study notes have a subject',
  year_invalid: 'Enter a year, such as 2027',
  section_missing: 'This section no longer exists',
  section_exists: 'You already have a section with this name',
  too_many_sections: `A shop has at most ${formatAmount(limits.sectionsPerShop)} sections`,
  too_many_at_once: `Add at most ${formatAmount(limits.productsPerRequest)} products at once`,
  id_repeated: 'Name each product only once',
  too_many_products: `A shop has at most ${formatAmount(limits.productsPerShop)} products`,

  image_missing: 'This photo is no longer available',
  image_unreadable: 'This file is not a photo that we can read',
  image_too_many_pixels: 'This photo has too many pixels',
  file_missing: 'This file is no longer available',
  file_damaged: 'This file is damaged',
  file_locked: 'This file is locked with a password',
  file_unsupported:
    'Send a PDF, or a JPEG, PNG, HEIC or WebP picture. Save a Word file as PDF first',
  too_many_pages: `A file has at most ${formatAmount(limits.pagesPerFile)} pages`,
};

export type FieldErrorCode = keyof typeof fieldErrorMessages;

/** Keyed by the field's path, such as `price` or `items[2].qty`. */
export type FieldErrors = Record<string, FieldErrorCode>;

export function isFieldErrorCode(code: unknown): code is FieldErrorCode {
  return typeof code === 'string' && Object.keys(fieldErrorMessages).includes(code);
}
