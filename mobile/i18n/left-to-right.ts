/** Keeps digits and signs in their order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
