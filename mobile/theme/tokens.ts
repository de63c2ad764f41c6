export const tones = ['green', 'blue', 'amber', 'violet', 'red', 'grey'] as const;

/** A hue that carries a meaning. Its text sits on its own tint. */
export type Tone = (typeof tones)[number];

const light = {
  page: '#F7F8FA',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  well: '#EFF0F3',
  thumb: '#FFFFFF',
  line: '#E8EAED',
  outline: '#8B93A1',
  scrim: '#000000',

  ink: '#111827',
  soft: '#4B5563',
  quiet: '#6B7280',

  action: '#047857',
  'on-action': '#FFFFFF',
  accent: '#10B981',
  hero: '#065F46',
  'on-hero': '#FFFFFF',
  badge: '#DC2626',
  'on-badge': '#FFFFFF',

  green: '#047857',
  'green-tint': '#D1FAE5',
  blue: '#1D4ED8',
  'blue-tint': '#DBEAFE',
  amber: '#92400E',
  'amber-tint': '#FEF3C7',
  violet: '#6D28D9',
  'violet-tint': '#EDE9FE',
  red: '#B91C1C',
  'red-tint': '#FEE2E2',
  grey: '#4B5563',
  'grey-tint': '#F3F4F6',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F1117',
  surface: '#1A1D27',
  card: '#1F2937',
  well: '#374151',
  thumb: '#0F1117',
  line: '#374151',
  outline: '#6B7280',

  ink: '#F9FAFB',
  soft: '#D1D5DB',
  quiet: '#9CA3AF',

  action: '#34D399',
  'on-action': '#111827',

  green: '#34D399',
  'green-tint': '#1D4043',
  blue: '#60A5FA',
  'blue-tint': '#233756',
  amber: '#FBBF24',
  'amber-tint': '#413C30',
  violet: '#C4B5FD',
  'violet-tint': '#353956',
  red: '#F87171',
  'red-tint': '#402D39',
  grey: '#D1D5DB',
  'grey-tint': '#374151',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const radii = { tile: 12, button: 15, row: 16, card: 20, sheet: 26, bar: 36 };

export const shadows = {
  raised: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
  floating: { boxShadow: '0 6px 18px rgba(2, 44, 34, 0.16)' },
};

/** Reanimated skips both when the phone asks for reduced motion. */
export const motion = {
  spring: { damping: 24, stiffness: 320, mass: 0.8 },
  glide: { duration: 220 },
};

/** #10B981 as [16, 185, 129]. */
export function channelsOf(color: string): number[] {
  return [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));
}
