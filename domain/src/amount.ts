import { cleanLine, toLatinDigits } from './text';

const DINARS =
  /^(?:د\.? ?ع\.?|iqd)|(?:د\.?(?: ?ع\.?)?|iqd|i\.?d\.?|dinars?|دينار(?:اً?)?(?: عراقي)?)$/i;
// Three digits after a point could mean thousands, so they don't pass.
const NUMBER = /^(\d+|\d{1,3}(?:[,٬، ]\d{3})+)(?:[.٫](\d{1,2}|\d{4,}))?$/;
// Some write "5000 ألف" for 5,000, so at most three digits may come before the word.
const THOUSANDS = /^(\d{1,3})(?:[.٫](\d{1,2}))? ?(?:[أآا]لا?ف(?:اً?)?|k|thousand)$/i;

/** A typed amount in Latin digits, without its currency. */
export function withoutDinars(typed: string): string {
  return toLatinDigits(cleanLine(typed).normalize('NFKC')).replace(DINARS, '').trim();
}

/** A number as people type it, such as 1,650.5 or 5 آلاف, or null where reading it would be a guess. */
export function parseFigure(typed: string): number | null {
  const figure = withoutDinars(typed)
    .replace(/^[أا]لف$/, '1000')
    .replace(/^[أا]لف[يا]ن$/, '2000');
  const thousands = THOUSANDS.exec(figure);
  const [, whole, fraction = '0'] = thousands ?? NUMBER.exec(figure) ?? [];
  if (!whole) return null;
  return Number(`${whole.replace(/\D/g, '')}.${fraction}${thousands ? 'e3' : ''}`);
}

/** A whole amount as people type it, or null where reading it would be a guess. */
export function parseAmount(typed: string): number | null {
  const figure = parseFigure(typed);
  return Number.isInteger(figure) ? figure : null;
}

/** 12500 as 12,500: Latin digits in both languages. */
export function formatAmount(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}
