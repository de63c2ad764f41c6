import { languages } from '@warraq/domain/language';

export interface Phone {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

// A cheap Android phone, the same with its display zoomed, and the largest iPhone.
export const smallPhone: Phone = { width: 360, height: 640, insets: { top: 24, bottom: 24 } };
const narrowPhone: Phone = { width: 320, height: 570, insets: smallPhone.insets };
const largePhone: Phone = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

const schemes = ['light', 'dark'] as const;

const allVariants = languages.flatMap((language) =>
  [smallPhone, narrowPhone, largePhone].flatMap((phone) =>
    schemes.map((scheme) => ({
      language,
      phone,
      scheme,
      name: `${language}-${scheme}-${phone.width}`,
    })),
  ),
);

/** ONLY is a pattern for the variants' names, such as `light-360` or `ar-light|en-dark`. */
export const variants = allVariants.filter(({ name }) =>
  new RegExp(`\\b(${process.env.ONLY ?? ''})\\b`).test(name),
);

export type Variant = (typeof variants)[number];
