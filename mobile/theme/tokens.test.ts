import { describe, expect, test } from 'vitest';

import { channelsOf, palettes, tones } from './tokens';
import type { ColorName } from './tokens';

type Pair = [text: ColorName, ground: ColorName];

const grounds: ColorName[] = ['page', 'surface', 'card'];
const texts: ColorName[] = ['ink', 'soft', 'quiet', 'action', ...tones];

const textPairs: Pair[] = [
  ...grounds.flatMap((ground) => texts.map((text): Pair => [text, ground])),
  ...tones.map((tone): Pair => [tone, `${tone}-tint`]),
  ...tones.map((tone): Pair => ['ink', `${tone}-tint`]),
  ['ink', 'well'],
  ['soft', 'well'],
  ['action', 'thumb'],
  ['page', 'soft'],
  ['page', 'ink'],
  ['on-action', 'action'],
  ['on-hero', 'hero'],
  ['on-badge', 'badge'],
];

/** WCAG 2's relative luminance. */
function luminance(color: string) {
  const [red = 0, green = 0, blue = 0] = channelsOf(color)
    .map((channel) => channel / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: [string, string]) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  test.each(textPairs)('gives %s text on %s a contrast of at least 4.5', (text, ground) => {
    expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
