import { cleanText, toLatinDigits } from './text';

const IRAQI_MOBILE = /^(?:\+964|00964|964)?0?(7\d{9})$/;

/** A typed or pasted number with only its digits and plus sign left. */
export function compactPhone(typed: string): string {
  return toLatinDigits(cleanText(typed)).replace(/[\s().\-\u2010-\u2015]/g, '');
}

/** An Iraqi mobile number as +9647XXXXXXXXX, or null for anything else. */
export function parsePhone(typed: string): string | null {
  const nationalNumber = IRAQI_MOBILE.exec(compactPhone(typed))?.[1];
  return nationalNumber ? `+964${nationalNumber}` : null;
}

/** Any number that a phone can dial: a landline or a short code too. */
export function parseAnyPhone(typed: string): string | null {
  const number = parsePhone(typed) ?? compactPhone(typed);
  return /^\+?\d{3,15}$/.test(number) ? number : null;
}

/** +9647701234567 as Iraqis write it: 0770 123 4567. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+964(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
