// What fits a row of a small phone, in characters.
const TWO_LINES = 38;
const ONE_LINE = 20;

const PART = /(?:^|[\s(])((?:(?:ال)?جزء|part|vol\.?|volume) [^\s,،)]+|ج ?[\d٠-٩]+)/i;

function lastWords(text: string, room: number): string {
  if (text.length <= room) return text;
  const space = text.indexOf(' ', text.length - room - 1);
  return space === -1 ? '' : text.slice(space + 1);
}

/**
 * A long name as two lines. The first may be cut short. The second has the part, if one is named,
 * and the last words, since study notes often differ in nothing else. Null if the name can just wrap.
 */
export function nameLines(name: string): [start: string, ending: string] | null {
  if (name.length <= TWO_LINES) return null;
  const part = PART.exec(name)?.[1];
  const ending = lastWords(name, ONE_LINE) || name.slice(-ONE_LINE);
  if (!part || ending.includes(part)) return [name.slice(0, -ending.length).trim(), ending];
  const start = name.replace(part, '');
  const lead = `${part} … `;
  return [start.trim(), lead + lastWords(name, ONE_LINE - lead.length)];
}
