export const languages = ['ar', 'en'] as const;
export type Language = (typeof languages)[number];
