/** Keeps digits and signs in their order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

const ISOLATED = /\u2066[^\u2069]*\u2069/;
const DIGIT_GROUPS = /(?:\+?[\d٠-٩]{3,}|\([\d٠-٩]{3,}\))(?:[ -][\d٠-٩]{2,})+/;
const ISOLATED_OR_DIGIT_GROUPS = new RegExp(`(${ISOLATED.source})|${DIGIT_GROUPS.source}`, 'g');

/** For text that people typed, where Arabic would show 0770 123 4567 as 4567 123 0770. */
export function keepNumbersInOrder(text: string): string {
  return text.replace(
    ISOLATED_OR_DIGIT_GROUPS,
    (number, isolated?: string) => isolated ?? leftToRight(number),
  );
}
