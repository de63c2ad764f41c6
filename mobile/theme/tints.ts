import type { Tone } from './tokens';

/** Written out, because Tailwind only builds the classes that it finds whole. */
export const tintClasses: Record<Tone, string> = {
  green: 'bg-green-tint',
  blue: 'bg-blue-tint',
  amber: 'bg-amber-tint',
  violet: 'bg-violet-tint',
  red: 'bg-red-tint',
  grey: 'bg-grey-tint',
};
