import { cleanLine, toLatinDigits } from './text';

const CURRENCY = /^(?:د\.? ?ع\.?|iqd)|(?:د\.? ?ع\.?|iqd|دينار(?: عراقي)?)$/i;
// Spreadsheets add ".00". Three zeros after a point could mean thousands, so they don't pass.
const WHOLE_NUMBER = /^(\d+|\d{1,3}(?:[,٬، ]\d{3})+)(?:[.٫]0{1,2})?$/;

/** A whole amount as people type it, or null where reading it would be a guess. */
export function parseAmount(typed: string): number | null {
  const figure = toLatinDigits(cleanLine(typed)).replace(CURRENCY, '').trim();
  const digits = WHOLE_NUMBER.exec(figure)?.[1];
  return digits ? Number(digits.replace(/\D/g, '')) : null;
}

/** 12500 as 12,500: Latin digits in both languages. */
export function formatAmount(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}
